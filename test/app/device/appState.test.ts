import { AppState, type AppStateStatus } from 'react-native';
import { nativeAppState } from '../../../src/services/device/native/appState';

function collectForegroundStates(statuses: AppStateStatus[]): boolean[] {
  const states: boolean[] = [];
  AppState.currentState = 'active';
  nativeAppState.watchForeground(isForeground => states.push(isForeground));
  const emitStatus = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  statuses.forEach(status => emitStatus?.(status));
  return states;
}

it('emits the current state and then each change', () => {
  expect(collectForegroundStates(['background', 'active'])).toEqual([true, false, true]);
});

it('stays in the foreground under an iOS system prompt', () => {
  expect(collectForegroundStates(['inactive', 'active'])).toEqual([true]);
});
