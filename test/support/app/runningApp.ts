let quitRunningApp: (() => Promise<void>) | undefined;

export function setRunningApp(quit: () => Promise<void>): void {
  quitRunningApp = quit;
}

export async function quitApp(): Promise<void> {
  await quitRunningApp?.();
  quitRunningApp = undefined;
}

// Jest loads this file before each test file, so this hook precedes Testing Library's cleanup. That
// cleanup yields to the event loop before it unmounts, which lets timers render outside act().
afterEach(quitApp);
