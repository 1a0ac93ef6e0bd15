interface RunningApp {
  getState(): unknown;
  quit(): Promise<void>;
}

let runningApp: RunningApp | undefined;

export function setRunningApp(app: RunningApp): void {
  runningApp = app;
}

export function getAppState(): unknown {
  return runningApp?.getState();
}

export async function quitApp(): Promise<void> {
  await runningApp?.quit();
  runningApp = undefined;
}

// Jest loads this file before each test file, so this hook precedes Testing Library's cleanup. That
// cleanup yields to the event loop before it unmounts, which lets timers render outside act().
afterEach(quitApp);
