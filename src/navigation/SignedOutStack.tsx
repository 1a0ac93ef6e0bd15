import { createStackNavigator } from '@react-navigation/stack';
import { ForgotPasswordScreen } from '../view/screens/account/ForgotPasswordScreen';
import { SignInScreen } from '../view/screens/account/SignInScreen';
import type { SignedOutStackParams } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<SignedOutStackParams>();

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </Stack.Navigator>
  );
}
