import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParams } from './types';

/** Navigation for code outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParams>();
