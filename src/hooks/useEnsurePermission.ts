import { useNavigation } from '@react-navigation/native';
import type { Permission } from '../services/device/permissions';
import { useServices } from '../shared/context/ServicesContext';

/** Returns a function that shows the explanation screen if needed and resolves to whether the permission is granted. */
export function useEnsurePermission(): (permission: Permission) => Promise<boolean> {
  const navigation = useNavigation();
  const { permissions } = useServices().device;

  return async permission => {
    const isGranted = async () => (await permissions.getStatus(permission)) === 'granted';
    if (await isGranted()) {
      return true;
    }
    await new Promise<void>(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate('Permission', { permission });
    });
    return isGranted();
  };
}
