import { screen } from '@testing-library/react-native';
import { staff } from '../../support/app/members';
import { launchTestApp, pressControl, type TestApp } from '../../support/app/testApp';

function grantPermissions({ device }: TestApp) {
  device.permissions.setStatus('microphone', 'granted');
  device.permissions.setStatus('notifications', 'granted');
}

async function refuseMicrophone(): Promise<TestApp> {
  const app = await launchTestApp();
  await pressControl('On duty', 'switch');
  await pressControl('Not now');
  return app;
}

it('requests both permissions before it goes on duty', async () => {
  const app = await launchTestApp();
  await pressControl('On duty', 'switch');
  await screen.findByText('Use your microphone');
  await pressControl('Continue');
  await screen.findByText('Know when you are needed');
  await pressControl('Continue');
  expect(app.backend.getActionInputs('setOnDuty')).toEqual([{ onDuty: true }]);
});

it('says why it needs the microphone after a refusal', async () => {
  await refuseMicrophone();
  expect(await screen.findByText(/needs the microphone/)).toBeOnTheScreen();
});

it('stays off duty if the microphone is refused', async () => {
  const app = await refuseMicrophone();
  expect(app.backend.getActionInputs('setOnDuty')).toEqual([]);
});

it('tells an iPhone user that the app must be open to ring', async () => {
  const app = await launchTestApp();
  grantPermissions(app);
  app.device.appInfo.platform = 'ios';
  await pressControl('On duty', 'switch');
  expect(await screen.findByText(/rings only while Tillside is open/)).toBeOnTheScreen();
  await pressControl('Go on duty');
  expect(app.backend.getActionInputs('setOnDuty')).toEqual([{ onDuty: true }]);
});

it('goes off duty without a permission', async () => {
  const app = await launchTestApp({ ...staff, onDuty: true });
  await pressControl('On duty', 'switch');
  expect(app.backend.getActionInputs('setOnDuty')).toEqual([{ onDuty: false }]);
});
