import { defineConfig } from '@playwright/test';
import { PREVIEW_URL } from './dev/environment';
import { getChromiumPath } from './dev/scripts/prerequisites';
import { CAFE } from './dev/seed/data/shops';

const CHROMIUM_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
];

// dev/scripts/e2e.ts starts the emulators, the simulator and the preview.
export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  globalTeardown: './e2e/support/globalTeardown.ts',
  outputDir: 'build/e2e-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // The simulator's faults apply to every business, so tests run one at a time.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: CAFE.locale,
    timezoneId: CAFE.timeZone,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: getChromiumPath(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['**/e2e/screenshots/**', '**/e2e/turn/**'] },
    { name: 'turn', testDir: 'e2e/turn' },
    { name: 'benchmark', testDir: 'dev/benchmark', timeout: 1_200_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
