import type { Takings } from '../../../contracts/shop/takings';
import { business, manager } from './members';
import { createTestApp, pressControl, type TestApp } from './testApp';

export function createTakings(fields: Partial<Takings> = {}): Takings {
  return {
    currency: 'GBP',
    totalMinor: 0,
    receiptCount: 0,
    refundCount: 0,
    refundTotalMinor: 0,
    totalsByPaymentType: { card: 0, cash: 0, other: 0 },
    totalsByHour: Array(24).fill(0),
    previousWeekTotalMinor: 0,
    ...fields,
  };
}

export function createShopApp(): TestApp {
  const app = createTestApp();
  app.backend.handleAction('getTakings', () => createTakings());
  return app;
}

export async function openShopSection(app: TestApp, sectionName: RegExp): Promise<void> {
  await app.launchAppAs(manager);
  await pressControl(/Shop/, 'tab');
  await pressControl(sectionName, 'radio');
}

export function getBusinessToday(): string {
  return new Date().toLocaleDateString('en-CA', { timeZone: business.timeZone });
}
