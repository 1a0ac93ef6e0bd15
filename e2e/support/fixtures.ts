import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { PREVIEW_URL, SIMULATOR_URL } from '../../dev/environment';
import { getPermissionStatusKey } from '../../dev/preview/device/controls';
import { provisionShop, type Login } from '../../dev/seed/account';
import { CAFE_FAQS } from '../../dev/seed/data/faqs';
import { seedFaqs } from '../../dev/seed/inbox';
import { seedCafe } from '../../dev/seed/seedCafe';
import { setFaults } from '../../dev/simulator/client';
import { NO_FAULTS } from '../../dev/simulator/models';
import type { Permission, PermissionStatus } from '../../src/services/device/permissions';
import { signIn } from './signIn';
import { createTestShop, createUniqueIdentity, type TestShop } from './testShop';

const SIMULATOR_VIEWPORT = { width: 1280, height: 800 };

export interface AppOptions extends Pick<BrowserContextOptions, 'colorScheme' | 'viewport'> {
  /** The initial status of device permissions. An omitted one is `undetermined`. */
  permissions?: Partial<Record<Permission, PermissionStatus>>;
}

interface Fixtures {
  /** A new business with an owner, a manager, three staff and FAQs, and no other data. */
  shop: TestShop;
  /** A new copy of the fully seeded cafe. */
  cafe: TestShop;
  /** Opens the app on a new phone and signs in as `login`. Without one, it stays signed out. */
  openApp(login?: Login, options?: AppOptions): Promise<Page>;
  /** Opens the simulator's page for `shop`. */
  openSimulator(shop: { businessId: string }): Promise<Page>;
  /** Opens `url` in a new browser context. An uncaught error in that context fails the test. */
  openPage(url: string, options: BrowserContextOptions): Promise<Page>;
  faultReset: void;
}

function createStorageState(permissions: AppOptions['permissions'] = {}) {
  const localStorage = Object.entries(permissions).map(([permission, status]) => ({
    name: getPermissionStatusKey(permission as Permission),
    value: status,
  }));
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = base.extend<Fixtures>({
  faultReset: [
    async ({}, provide) => {
      await provide();
      await setFaults(NO_FAULTS);
    },
    { auto: true },
  ],

  shop: async ({}, provide) => {
    const shop = await provisionShop(createUniqueIdentity());
    await seedFaqs(shop.businessId, CAFE_FAQS);
    await provide(createTestShop(shop));
  },

  cafe: async ({}, provide) => {
    await provide(createTestShop(await seedCafe(createUniqueIdentity())));
  },

  openPage: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async (url, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error()));
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(
      pageErrors.map(error => error.stack),
      'uncaught page errors',
    ).toEqual([]);
  },

  openApp: async ({ openPage }, provide) => {
    await provide(async (login, { permissions, ...options } = {}) => {
      const storageState = permissions && createStorageState(permissions);
      const page = await openPage(PREVIEW_URL, { ...options, storageState });
      // A phone has every font installed. A page loads one at its first use, which fails offline.
      await page.evaluate(() =>
        Promise.all([...document.fonts].map(font => font.load())).then(() => {}),
      );
      if (login) {
        await signIn(page, login);
      }
      return page;
    });
  },

  openSimulator: async ({ openPage }, provide) => {
    await provide(({ businessId }) =>
      openPage(`${SIMULATOR_URL}/?business=${businessId}`, { viewport: SIMULATOR_VIEWPORT }),
    );
  },
});

export { expect };
