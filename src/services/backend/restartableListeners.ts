import type { Observer, Unsubscribe } from './backend';

/** Firestore ends a listener at its first error. This registry can start the failed ones again. */
export function createRestartableListeners() {
  const failedListeners = new Set<() => void>();

  function add<Value>(
    subscribe: (observer: Required<Observer<Value>>) => Unsubscribe,
    observer: Observer<Value>,
  ): Unsubscribe {
    let unsubscribe: Unsubscribe;
    function startListener() {
      failedListeners.delete(startListener);
      unsubscribe = subscribe({
        onValue: value => observer.onValue(value),
        onError(error) {
          failedListeners.add(startListener);
          observer.onError?.(error);
        },
      });
    }
    startListener();
    return () => {
      failedListeners.delete(startListener);
      unsubscribe();
    };
  }

  function restartFailed(): void {
    [...failedListeners].forEach(startListener => startListener());
  }

  return { add, restartFailed };
}
