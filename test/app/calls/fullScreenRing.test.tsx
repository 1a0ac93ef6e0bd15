import { screen } from '@testing-library/react-native';
import { staff } from '../../support/app/members';
import { createTestApp, pressControl, type TestApp } from '../../support/app/testApp';

async function goOnDuty({ isBlocked }: { isBlocked: boolean }): Promise<TestApp> {
  const app = createTestApp();
  const { appInfo, permissions } = app.device;
  appInfo.platform = 'android';
  permissions.setStatus('microphone', 'granted');
  permissions.setStatus('notifications', 'granted');
  permissions.isFullScreenRingBlocked.mockResolvedValue(isBlocked);
  await app.launchAppAs(staff);
  await pressControl('On duty', 'switch');
  return app;
}

it('offers the system setting if full-screen calls are blocked', async () => {
  const { device } = await goOnDuty({ isBlocked: true });
  await pressControl('Enable in Settings');
  expect(device.permissions.openFullScreenRingSettings).toHaveBeenCalled();
});

it('goes on duty although full-screen calls are blocked', async () => {
  const { backend } = await goOnDuty({ isBlocked: true });
  expect(backend.getActionInputs('setOnDuty')).toEqual([{ onDuty: true }]);
});

it('offers nothing if full-screen calls are allowed', async () => {
  await goOnDuty({ isBlocked: false });
  expect(screen.queryByText('Show calls on the lock screen?')).toBeNull();
});
