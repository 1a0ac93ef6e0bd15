import { SUGGESTED_PROMPTS, type AssistantTaskState } from '../../contracts/assistant/models';
import { DAY_MS, MINUTE_MS } from '../../contracts/durations';
import { getAssistantMessages, getAssistantTasks } from '../../functions/src/assistant/collections';
import { composeReply } from '../../functions/src/assistant/composeReply';
import { getTimestamp } from '../../functions/src/database/documents';
import { callPlatform } from '../simulator/client';
import type { Shop } from './account';
import { createAdminContext } from './admin';
import { COMPUTER_NAME, SAMPLE_TASKS } from './data/assistantTasks';
import { CAFE } from './data/shops';

const TASK_HISTORY: { state: AssistantTaskState; ageMs: number }[] = [
  { state: 'pending', ageMs: 25 * MINUTE_MS },
  { state: 'pending', ageMs: 8 * MINUTE_MS },
  { state: 'done', ageMs: DAY_MS },
];

/** Gives the owner one flight search, two pending tasks and one that is done. */
export async function seedAssistant({ businessId, owner }: Shop): Promise<void> {
  const context = createAdminContext(businessId);
  // Not askAssistant: Playwright, which also runs this seed, cannot compile its dynamic import.
  const [text] = SUGGESTED_PROMPTS;
  const reply = await composeReply(text, {
    flightSource: context.flightSource,
    nowMs: context.clock.getTimeMs(),
    previousRequest: {},
    timeZone: CAFE.timeZone,
    locale: CAFE.locale,
  });
  await getAssistantMessages(context, owner.id)
    .doc('lisbon')
    .set({ id: 'lisbon', text, reply, sentAt: getTimestamp(context.clock) });

  for (const [index, { state, ageMs }] of TASK_HISTORY.entries()) {
    const taskId = `sample-task-${index + 1}`;
    const content = { computerName: COMPUTER_NAME, ...(SAMPLE_TASKS[index] ?? SAMPLE_TASKS[0]) };
    const createdAt = getTimestamp(context.clock, -ageMs);
    const finishedAt = state === 'done' ? createdAt : null;
    await getAssistantTasks(context, owner.id)
      .doc(taskId)
      .set({
        ...content,
        id: taskId,
        userId: owner.id,
        state,
        result: state === 'done' ? 'Printed 2 pages.' : null,
        createdAt,
        decidedAt: finishedAt,
        completedAt: finishedAt,
      });
    // Repeating the proposal notifies nobody and lists the task on the simulator's computer.
    if (state === 'pending') {
      await callPlatform('assistant_task.propose', businessId, {
        memberId: owner.id,
        taskId,
        ...content,
      });
    }
  }
}
