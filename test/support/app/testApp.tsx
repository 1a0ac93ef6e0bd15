import {
  setImmediate as waitForImmediate,
  setTimeout as waitForTimeout,
} from 'node:timers/promises';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import type { User } from '../../../contracts/account/models';
import { App } from '../../../src/App';
import { serverApi } from '../../../src/shared/redux/serverApi';
import { writeJson } from '../../../src/shared/storage/json';
import { SESSION_KEY } from '../../../src/shared/storage/keys';
import { startApp } from '../../../src/startApp';
import { createFakeBackend } from './backend';
import { createFakeDevice } from './device';
import { business, colleague, manager, owner, staff } from './members';
import { getAppState, quitApp, setRunningApp } from './runningApp';

// A first render also loads the screen's modules, which can exceed the default of 1 s.
configure({ asyncUtilTimeout: 15_000 });

export type TestApp = ReturnType<typeof createTestApp>;

/** The whole app on a fake phone and a fake backend that holds one business and its members. */
export function createTestApp() {
  const backend = createFakeBackend();
  const device = createFakeDevice();
  backend.putDocuments('businesses', business);
  backend.putDocuments('users', owner, manager, staff, colleague);

  /** Starts the app with whatever the phone has stored. A second call is a restart. */
  async function launchApp() {
    await quitApp();
    const services = { backend, device };
    const { store, stop } = startApp(services);
    const { unmount } = render(<App services={services} store={store} />);
    setRunningApp({
      getState: store.getState,
      async quit() {
        unmount();
        stop();
        await act(async () => store.dispatch(serverApi.util.resetApiState()));
      },
    });
    await applyChange(() => {});
  }

  return {
    backend,
    device,
    launchApp,
    quitApp,
    /** Starts the app with a stored session of `user` and waits for the Inbox. */
    async launchAppAs(user: User) {
      backend.putDocuments('users', user);
      backend.auth.setUserId(user.id);
      await writeJson(device.storage, SESSION_KEY, { user, business });
      await launchApp();
      await screen.findByRole('heading', { name: 'Inbox' });
    },
    setOnline: (isOnline: boolean) =>
      applyChange(() => {
        backend.setReachable(isOnline);
        device.connectivity.setOnline(isOnline);
      }),
  };
}

export async function launchTestApp(user = staff): Promise<TestApp> {
  const app = createTestApp();
  await app.launchAppAs(user);
  return app;
}

/** Waits for a control, presses it, and lets the promises that it starts resolve. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await applyChange(() => {
    // The handler's promise is not awaited: it can wait for a dialog.
    fireEvent.press(control);
  });
}

export async function enterText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Types `text` into a thread's composer and presses Send. */
export async function sendText(text: string): Promise<void> {
  await enterText('Message', text);
  await pressControl('Send');
}

/** Lets promises resolve, and then the timer in which the store notifies React of server data. */
async function flushStoreUpdates(): Promise<void> {
  await waitForImmediate();
  await waitForTimeout(0);
}

/** Applies a change from outside the app, such as a server write, and waits until the state is stable. */
export async function applyChange(change: () => unknown): Promise<void> {
  await act(async () => {
    await change();
    await flushStoreUpdates();
  });
  // A render can start listeners, whose first snapshots cause another render.
  let previousState;
  while (previousState !== getAppState()) {
    previousState = getAppState();
    await act(flushStoreUpdates);
  }
}
