import type { Page } from '@playwright/test';
import { expectNoViolations } from './support/accessibility';
import { openOnDutyPhone } from './support/calls';
import { getButton, getVisibleText } from './support/controls';
import { expect, test } from './support/fixtures';
import { leaveScreen, SCREEN_VISITS, type ScreenVisit } from './support/screenVisits';
import { failActions } from './support/states';
import { putRingingCall, suspendCallTimeouts } from './support/staticCalls';

// axe would measure the contrast of a screen that is still fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function checkScreen(page: Page, text: string | RegExp, screenName: string): Promise<void> {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await expectNoViolations(page, screenName);
}

async function returnToTabs(page: Page): Promise<void> {
  while (!(await page.getByRole('tablist').isVisible())) {
    await leaveScreen(page, /^(Back|Not now)$/);
  }
}

test('the signed-out screens have no axe violations', async ({ openApp }) => {
  const page = await openApp();
  await checkScreen(page, 'Forgot password?', 'SignIn');
  await getButton(page, 'Forgot password?').click();
  await checkScreen(page, 'Send link', 'ForgotPassword');
});

test('the signed-in screens have no axe violations', async ({ cafe, openApp }) => {
  test.slow();
  const page = await openApp(cafe.owner);
  for (const [screenName, { openScreen, text, closeScreen }] of Object.entries<ScreenVisit>(
    SCREEN_VISITS,
  )) {
    await test.step(screenName, async () => {
      await openScreen(page);
      await checkScreen(page, text, screenName);
      await closeScreen?.(page);
      await returnToTabs(page);
    });
  }
});

test('the call screens have no axe violations', async ({ shop, openApp }) => {
  const page = await openOnDutyPhone(openApp, shop.ben);
  await suspendCallTimeouts(page);
  const call = await putRingingCall(shop, 'call-1');
  await checkScreen(page, 'So far', 'IncomingCall');

  // Without a server, the call stays in its connecting phase.
  await failActions(page);
  await getButton(page, 'Answer').click();
  await checkScreen(page, 'Connecting…', 'Call');
  await getButton(page, 'Minimise call').click();
  await checkScreen(page, 'Connecting…', 'CallBar');
  await getButton(page, /^Return to call/).click();
  await call.update({ state: 'missed', endReason: 'customer_hung_up' });
  await checkScreen(page, 'Caller hung up', 'CallEnded');
});
