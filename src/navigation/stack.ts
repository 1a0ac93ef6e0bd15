import { createStackNavigator } from '@react-navigation/stack';
import type { RootStackParams } from './types';

export const Stack = createStackNavigator<RootStackParams>();
