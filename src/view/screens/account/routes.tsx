import { Stack } from '../../../navigation/stack';
import type { Permission } from '../../../services/device/permissions';
import { PermissionScreen } from './PermissionScreen';
import { SettingsScreen } from './SettingsScreen';

export type AccountStackParams = {
  Settings: undefined;
  Permission: { permission: Permission };
};

export function renderAccountScreens() {
  return (
    <>
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Permission" getComponent={() => PermissionScreen} />
    </>
  );
}
