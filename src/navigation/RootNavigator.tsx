import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { Screen, useTheme } from '../design-system';
import { useAppSelector } from '../shared/redux/hooks';
import { CallLayer } from '../view/screens/calls/CallLayer';
import { navigationRef } from './navigationRef';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

export function RootNavigator() {
  const { isRestoring, current: session } = useAppSelector(state => state.session);
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  if (isRestoring) {
    return <Screen />;
  }
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {session ? (
        <CallLayer>
          <SignedInStack />
        </CallLayer>
      ) : (
        <SignedOutStack />
      )}
    </NavigationContainer>
  );
}
