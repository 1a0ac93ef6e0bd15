import type { Connection } from '../../../../src/services/device/connectivity';

function createObservable<Value>(initialValue: Value) {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value: Value) {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      listener(currentValue);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function createFakeConnectivity() {
  const connection = createObservable<Connection>({ isOnline: true, networkId: 'wifi' });
  return {
    watchConnection: connection.subscribe,
    setOnline: (isOnline: boolean) =>
      connection.setValue({ isOnline, networkId: isOnline ? 'wifi' : 'none' }),
    switchNetwork() {
      const networkId = connection.getValue().networkId === 'wifi' ? 'cellular' : 'wifi';
      connection.setValue({ isOnline: true, networkId });
    },
  };
}

export function createFakeAppState() {
  const isForeground = createObservable(true);
  return { watchForeground: isForeground.subscribe, setForeground: isForeground.setValue };
}
