import { AppState as NativeAppState, type AppStateStatus } from 'react-native';
import type { AppState } from '../appState';

export const nativeAppState: AppState = {
  watchForeground(listener) {
    let wasForeground: boolean | undefined;
    function emitIfChanged(status: AppStateStatus): void {
      // iOS reports `inactive` under a system prompt such as Face ID, while the app is visible.
      const isForeground = status !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    }

    emitIfChanged(NativeAppState.currentState);
    const subscription = NativeAppState.addEventListener('change', emitIfChanged);
    return () => subscription.remove();
  },
};
