import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary, OverlayProvider, ThemeProvider } from './design-system';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/appServices';
import { ServicesContext } from './shared/context/ServicesContext';
import { SessionContext } from './shared/context/SessionContext';
import { useAppSelector } from './shared/redux/hooks';
import { selectSession, selectUserId } from './shared/redux/session/sessionSlice';
import type { AppStore } from './shared/redux/store';

/** Provides the contexts whose values come from the store. */
function StateProviders({ children }: { children: ReactNode }) {
  const appearance = useAppSelector(state => state.appearance);
  const session = useAppSelector(selectSession);
  return (
    <SessionContext value={session}>
      <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
    </SessionContext>
  );
}

/** Discards one user's screens, sheets and dialogs before the next user sees the phone. */
function Root() {
  const userId = useAppSelector(selectUserId);
  return (
    <OverlayProvider resetKey={userId}>
      <RootNavigator />
    </OverlayProvider>
  );
}

export function App({ services, store }: { services: AppServices; store: AppStore }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StateProviders>
                <ErrorBoundary>
                  <Root />
                </ErrorBoundary>
              </StateProviders>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
