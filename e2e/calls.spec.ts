import type { Page } from '@playwright/test';
import {
  answerCall,
  expectAudioToFlow,
  getIceUsername,
  getMicrophoneState,
  openOnDutyPhone,
  placeCall,
  switchNetwork,
} from './support/calls';
import { getButton, getVisibleText } from './support/controls';
import { expect, test } from './support/fixtures';
import { setOffline } from './support/states';

/** Leaves Wi-Fi, has no network until "Reconnecting…" shows, then joins mobile data. */
async function switchToMobileData(phone: Page): Promise<void> {
  await setOffline(phone);
  await expect(getVisibleText(phone, 'Reconnecting…')).toBeVisible();
  await switchNetwork(phone);
  await setOffline(phone, false);
  await expect(getVisibleText(phone, 'Reconnecting…')).toBeHidden();
}

test('acceptance check 3: both phones ring, A answers and B sees "Answered by colleague"', async ({
  shop,
  openApp,
  openSimulator,
}) => {
  const [phoneA, phoneB, customer] = await Promise.all([
    openOnDutyPhone(openApp, shop.ben),
    openOnDutyPhone(openApp, shop.priya),
    openSimulator(shop),
  ]);
  await placeCall(customer);
  await expect(getVisibleText(phoneA, 'Ringing 2 people on duty')).toBeVisible();
  await expect(getVisibleText(phoneB, 'Ringing 2 people on duty')).toBeVisible();

  await Promise.all([
    answerCall(phoneA),
    expect(getVisibleText(phoneB, 'Answered by colleague')).toBeVisible(),
  ]);

  await expect(getButton(phoneB, 'Answer')).toBeHidden();
  await expectAudioToFlow(phoneA, customer);
});

test.describe('in a call', () => {
  let phone: Page;
  let customer: Page;

  test.beforeEach(async ({ shop, openApp, openSimulator }) => {
    [phone, customer] = await Promise.all([
      openOnDutyPhone(openApp, shop.ben),
      openSimulator(shop),
    ]);
    await placeCall(customer);
    await answerCall(phone);
    await expectAudioToFlow(phone, customer);
  });

  test('acceptance check 4: a network change shows "Reconnecting…" and audio resumes without redial', async () => {
    const iceUsername = await getIceUsername(phone);

    await switchToMobileData(phone);

    await expectAudioToFlow(phone, customer);
    expect(await getIceUsername(phone)).not.toBe(iceUsername);
  });

  test('audio flows both ways after a reconnect and mute is preserved', async () => {
    await phone.getByRole('switch', { name: 'Mute' }).click();

    await switchToMobileData(phone);

    await expectAudioToFlow(phone, customer);
    await expect(phone.getByRole('switch', { name: 'Mute' })).toBeChecked();
    expect(await getMicrophoneState(phone)).toBe('muted');
  });

  test('the bar reopens the call from its conversation', async () => {
    await getButton(phone, 'Open conversation').click();
    await expect(getVisibleText(phone, /answered · /)).toBeVisible();
    await getButton(phone, /^Return to call/).click();

    await expect(getButton(phone, 'Hang up')).toBeVisible();
  });

  test('hanging up ends both sides', async () => {
    await getButton(phone, 'Hang up').click();

    await expect(customer.getByRole('heading', { name: 'The shop hung up' })).toBeVisible();
    expect(await getMicrophoneState(phone)).toBe('released');
  });
});
