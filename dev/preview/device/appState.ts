import type { AppState } from '../../../src/services/device/appState';
import { listenTo } from './listenTo';

export const browserAppState: AppState = {
  watchForeground(listener) {
    const emitState = () => listener(document.visibilityState === 'visible');
    emitState();
    return listenTo(document, ['visibilitychange'], emitState);
  },
};
