import type { UnknownAction } from '@reduxjs/toolkit';
import { readJson, writeJson } from '../../storage/json';
import { getUserDirectory } from '../../storage/keys';
import type { RootState } from '../rootReducer';
import { watchState } from '../watchState';
import { selectUserId } from './sessionSlice';
import type { SessionTask } from './sessionTask';

/**
 * Returns a task that restores a part of the state from the user's storage key `name`, then stores
 * each change. The reducer of `createRestoreAction` must merge with what the state already holds.
 */
export function persistUserState<Value>(
  name: string,
  select: (state: RootState) => Value,
  createRestoreAction: (value: Value) => UnknownAction,
): SessionTask {
  return ({ device, store, userId }) => {
    const key = `${getUserDirectory(userId)}/${name}`;
    const isSessionCurrent = () => selectUserId(store.getState()) === userId;
    let isRestored = false;

    void readJson<Value>(device.storage, key).then(value => {
      isRestored = true;
      if (value !== undefined && isSessionCurrent()) {
        store.dispatch(createRestoreAction(value));
      }
    });
    return watchState(store, select, value => {
      if (isRestored && isSessionCurrent()) {
        void writeJson(device.storage, key, value);
      }
    });
  };
}
