import type { UnknownAction } from '@reduxjs/toolkit';
import { selectCall } from '../../../src/shared/redux/calls/callSlice';
import type { AppThunk } from '../../../src/shared/redux/types';
import { writeJson } from '../../../src/shared/storage/json';
import { SESSION_KEY } from '../../../src/shared/storage/keys';
import { startApp } from '../../../src/startApp';
import { createFakeBackend } from './backend';
import { createFakeCallServer } from './calls';
import { createFakeDevice } from './device';
import { business, staff } from './members';

let stopRunningApp: (() => void) | undefined;

beforeEach(() => jest.useFakeTimers());
afterEach(() => stopRunningApp?.());

export type HeadlessPhone = ReturnType<typeof createHeadlessPhone>;

/** Advances the fake timers, and lets pending promises resolve. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** The app without React, as under Android's foreground service, with `staff` on duty. */
export function createHeadlessPhone() {
  const backend = createFakeBackend();
  const device = createFakeDevice();
  const user = { ...staff, onDuty: true };
  backend.putDocuments('businesses', business);
  backend.putDocuments('users', user);
  backend.auth.setUserId(user.id);
  device.permissions.setStatus('microphone', 'granted');

  async function launchApp() {
    await writeJson(device.storage, SESSION_KEY, { user, business });
    const { store, stop } = startApp({ backend, device });
    stopRunningApp = stop;
    await advanceTime();
    return {
      getState: store.getState,
      getCall: () => selectCall(store.getState()),
      async dispatch(action: UnknownAction | AppThunk<unknown>) {
        store.dispatch(action as UnknownAction);
        await advanceTime();
      },
    };
  }

  return { backend, device, server: createFakeCallServer(backend), launchApp };
}

export type HeadlessApp = Awaited<ReturnType<HeadlessPhone['launchApp']>>;
