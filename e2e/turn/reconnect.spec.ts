import type { Page } from '@playwright/test';
import {
  answerCall,
  expectAudioToFlow,
  getMicrophoneState,
  openOnDutyPhone,
  placeCall,
  switchNetwork,
} from '../support/calls';
import { getVisibleText } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { startCoturn } from './coturn';

// The phone can use only the relay. Killing coturn destroys the allocation, and with it the media
// path: a new coturn carries audio only after an ICE restart.

let stopCoturn: () => Promise<void>;
let phone: Page;
let customer: Page;

test.beforeEach(async ({ shop, openApp, openSimulator }) => {
  stopCoturn = await startCoturn();
  [phone, customer] = await Promise.all([
    openOnDutyPhone(openApp, shop.ben, { iceTransportPolicy: 'relay' }),
    openSimulator(shop),
  ]);
  await placeCall(customer);
  await answerCall(phone);
  await expectAudioToFlow(phone, customer);
});

test.afterEach(() => stopCoturn());

test('restores audio after a network change that breaks the media path', async () => {
  await stopCoturn();
  stopCoturn = await startCoturn();

  await switchNetwork(phone);

  await expectAudioToFlow(phone, customer);
});

test('restores audio after the media path breaks without a network change', async () => {
  await stopCoturn();
  await expect(getVisibleText(phone, 'Reconnecting…')).toBeVisible();

  stopCoturn = await startCoturn();

  await expectAudioToFlow(phone, customer);
  await expect(getVisibleText(phone, 'Reconnecting…')).toBeHidden();
});

test('drops the call and releases the microphone when the media path stays broken', async () => {
  await stopCoturn();

  await expect(getVisibleText(phone, 'Call dropped')).toBeVisible({ timeout: 60_000 });
  await expect(customer.getByRole('heading', { name: 'The connection was lost' })).toBeVisible();
  expect(await getMicrophoneState(phone)).toBe('released');
});
