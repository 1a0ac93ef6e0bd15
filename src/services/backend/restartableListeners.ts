import type { Observer, Unsubscribe } from './backend';

/** Firestore ends a listener at its first error. This registry can start the failed ones again. */
export function createRestartableListeners() {
  const failedListeners = new Set<() => void>();

  function add<Value>(
    subscribe: (observer: Required<Observer<Value>>) => Unsubscribe,
    observer: Observer<Value>,
  ): Unsubscribe {
    let unsubscribe: Unsubscribe;
    function start() {
      failedListeners.delete(start);
      unsubscribe = subscribe({
        onValue: value => observer.onValue(value),
        onError(error) {
          failedListeners.add(start);
          observer.onError?.(error);
        },
      });
    }
    start();
    return () => {
      failedListeners.delete(start);
      unsubscribe();
    };
  }

  function restartFailed(): void {
    [...failedListeners].forEach(start => start());
  }

  return { add, restartFailed };
}
