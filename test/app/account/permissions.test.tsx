import { screen } from '@testing-library/react-native';
import type { PermissionStatus } from '../../../src/services/device/permissions';
import { ASSIGNED_TO_STAFF, openConversation } from '../../support/app/inbox';
import { pressControl } from '../../support/app/testApp';

async function requestCamera(status: PermissionStatus) {
  const { device } = await openConversation(ASSIGNED_TO_STAFF);
  device.permissions.setStatus('camera', status);
  await pressControl('Attach');
  await pressControl('Take a photo');
  return device;
}

it('explains the camera before the system prompt', async () => {
  const device = await requestCamera('undetermined');
  await screen.findByText('Use your camera');
  expect(device.permissions.request).not.toHaveBeenCalled();
});

it('opens the camera once the permission is granted', async () => {
  const device = await requestCamera('undetermined');
  await pressControl('Continue');
  expect(device.imagePicker.pickImage).toHaveBeenCalledWith('camera');
});

it('leaves the camera closed after "Not now"', async () => {
  const device = await requestCamera('undetermined');
  await pressControl('Not now');
  expect(device.imagePicker.pickImage).not.toHaveBeenCalled();
});

it('links to the system settings when the permission is blocked', async () => {
  const device = await requestCamera('blocked');
  await pressControl('Enable in Settings');
  expect(device.permissions.openSettings).toHaveBeenCalled();
});

it('links to the system settings after a first refusal on Android', async () => {
  const device = await requestCamera('undetermined');
  device.permissions.setResponse('camera', 'undetermined');
  await pressControl('Continue');
  expect(await screen.findByRole('button', { name: 'Enable in Settings' })).toBeOnTheScreen();
});
