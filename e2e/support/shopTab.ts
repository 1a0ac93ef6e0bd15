import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { addDays } from '../../contracts/wallClock';
import { getCafeTimeMs, getCafeToday } from '../../dev/seed/cafeTime';
import { getButton, openTab } from './controls';
import type { TestShop } from './testShop';

export async function openShopSection(page: Page, name: string): Promise<void> {
  await openTab(page, 'Shop');
  await page.getByRole('radiogroup', { name: 'Section' }).getByRole('radio', { name }).click();
}

export async function answerBiometricPrompt(
  page: Page,
  answer: 'Match' | 'No match' | 'Not enrolled',
) {
  const prompt = page.getByRole('dialog', { name: 'Simulated biometric prompt' });
  await prompt.getByRole('button', { name: answer, exact: true }).click();
}

/** Opens the picker behind `buttonName` and chooses a YYYY-MM-DD or HH:mm value. */
export async function pickValue(page: Page, buttonName: string | RegExp, value: string) {
  await getButton(page, buttonName).click();
  await page
    .getByLabel(/ picker$/)
    .last()
    .fill(value);
}

export function getCafeDate(dayOffset: number): string {
  return addDays(getCafeToday(), dayOffset);
}

export async function requestRefund(shop: TestShop, amountMinor: number, reason = 'Wrong cake') {
  const approvalId = randomUUID();
  await shop.callPlatform('till_approval.create', {
    approvalId,
    type: 'refund',
    amountMinor,
    tillId: 'till-1',
    tillName: 'Front counter',
    requestedBy: shop.ben.id,
    reason,
  });
  return approvalId;
}

/** Books tomorrow at noon. */
export async function createBooking(shop: TestShop, customerName: string, notes = '') {
  const booking = {
    bookingId: randomUUID(),
    version: 0,
    customerName,
    startAt: new Date(getCafeTimeMs(getCafeDate(1), '12:00')).toISOString(),
    durationMin: 60,
    partySize: 4,
    notes,
  };
  await shop.callPlatform('booking.upsert', booking);
  return booking;
}
