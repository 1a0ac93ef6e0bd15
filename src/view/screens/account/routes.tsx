import type { DeletionScope } from '../../../../contracts/account/deletion';
import { Stack } from '../../../navigation/stack';
import type { Permission } from '../../../services/device/permissions';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { PermissionScreen } from './PermissionScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export type AccountStackParams = {
  Settings: undefined;
  Profile: undefined;
  NotificationSettings: undefined;
  DeleteAccount: { scope: DeletionScope };
  Permission: { permission: Permission };
};

export function renderAccountScreens() {
  return (
    <>
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
      <Stack.Screen name="NotificationSettings" getComponent={() => NotificationSettingsScreen} />
      <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      <Stack.Screen name="Permission" getComponent={() => PermissionScreen} />
    </>
  );
}
