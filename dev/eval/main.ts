import { parseArgs } from 'node:util';
import type { EvalTask } from './evalTask';

/** Each task is imported on demand, so that a run loads only its own engine. */
const TASK_LOADERS: Record<string, () => Promise<EvalTask>> = {
  questions: async () => (await import('./tasks/questions')).questionsTask,
  handoff: async () => (await import('./tasks/handoff')).handoffTask,
  'delivery-notes': async () => (await import('./tasks/lineItems')).deliveryNotesTask,
  receipts: async () => (await import('./tasks/lineItems')).receiptsTask,
  speech: async () => (await import('./tasks/speech')).speechTask,
  handwriting: async () => (await import('./tasks/handwriting')).handwritingTask,
};

async function runEval(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { predictions: { type: 'boolean' } },
  });
  const [taskName = '', directory] = positionals;
  const loadTask = TASK_LOADERS[taskName];
  if (!loadTask || !directory) {
    const taskNames = Object.keys(TASK_LOADERS).join('|');
    throw new Error(`Usage: npm run eval -- ${taskNames} DIRECTORY [--predictions]`);
  }
  const task = await loadTask();
  if (values.predictions) {
    for (const prediction of await task.createPredictions(directory)) {
      console.log(JSON.stringify(prediction));
    }
  } else {
    console.table(await task.measureQuality(directory));
  }
}

runEval().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
