import { Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import type { AppInfo } from '../appInfo';

export function getNativeAppInfo(): AppInfo {
  return { version: getVersion(), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}
