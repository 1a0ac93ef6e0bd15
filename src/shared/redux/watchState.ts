import type { Unsubscribe } from '../../services/backend/backend';
import type { RootState } from './rootReducer';
import type { AppStore } from './store';

/** Calls `listener` after each change of the selected value. */
export function watchState<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previousValue = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}
