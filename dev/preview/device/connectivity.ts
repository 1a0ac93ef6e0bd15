import type { Connectivity } from '../../../src/services/device/connectivity';
import { SWITCH_NETWORK_EVENT } from './controls';
import { listenTo } from './listenTo';

export function createBrowserConnectivity(): Connectivity {
  let networkId = 'wifi';
  window.addEventListener(SWITCH_NETWORK_EVENT, () => {
    networkId = networkId === 'wifi' ? 'cellular' : 'wifi';
  });

  return {
    watchConnection(listener) {
      const emitConnection = () =>
        listener({ isOnline: navigator.onLine, networkId: navigator.onLine ? networkId : 'none' });
      emitConnection();
      return listenTo(window, ['online', 'offline', SWITCH_NETWORK_EVENT], emitConnection);
    },
  };
}
