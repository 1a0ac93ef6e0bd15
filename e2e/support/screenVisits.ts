import type { Page } from '@playwright/test';
import { renderText } from '../../dev/samples/renderDocument';
import type { RootStackParams, TabParams } from '../../src/navigation/types';
import { openTaskApprovals } from './assistant';
import { getButton, goBack, openTab } from './controls';
import { openRecorder, openSeededMinutes } from './minutes';
import { openSavedItem, pickPhoto, scanHandwriting, stubOcrOutput } from './pocket';
import { openSetting, openSettings } from './settings';
import { openShopSection } from './shopTab';
import { openChat, openNotices } from './team';

type RouteName = Exclude<keyof RootStackParams | keyof TabParams, 'Tabs'>;

export interface ScreenVisit {
  /** Navigates to the screen from any tab. */
  openScreen(page: Page): Promise<unknown>;
  /** Text that the screen shows once it has loaded. */
  text: string | RegExp;
  /** Set for a screen that Back alone does not close. */
  closeScreen?(page: Page): Promise<void>;
}

/** Taps the button `name` and waits until it has gone. */
export async function leaveScreen(page: Page, name: string | RegExp): Promise<void> {
  const button = await getButton(page, name).elementHandle();
  await button?.click();
  await button?.waitForElementState('hidden');
}

/** Returns a visit that calls `openParent` and then taps the button `name`. */
function createButtonVisit(
  openParent: ScreenVisit['openScreen'],
  name: string | RegExp,
  text: ScreenVisit['text'],
): ScreenVisit {
  return {
    async openScreen(page) {
      await openParent(page);
      await getButton(page, name).first().click();
    },
    text,
  };
}

const createTabOpener = (name: string) => (page: Page) => openTab(page, name);
const createSectionOpener = (name: string) => (page: Page) => openShopSection(page, name);

/** A visit to each signed-in route, as the seeded cafe's owner. A new route fails to compile until it is listed. */
export const SCREEN_VISITS = {
  Inbox: { openScreen: createTabOpener('Inbox'), text: 'Hannah Webb' },
  Conversation: createButtonVisit(createTabOpener('Inbox'), /Hannah Webb/, /Asked for a person/),

  Team: { openScreen: createTabOpener('Team'), text: 'Jo Kowalski' },
  TeamThread: { openScreen: page => openChat(page, /Whole shop/), text: 'New messages' },
  NewChat: createButtonVisit(createTabOpener('Team'), 'New direct chat', 'Priya Shah'),
  Notices: { openScreen: openNotices, text: 'New notice' },
  Notice: createButtonVisit(openNotices, /Card reader/, /^Waiting for/),
  NewNotice: createButtonVisit(openNotices, 'New notice', 'Post notice'),

  Pocket: { openScreen: createTabOpener('Pocket'), text: 'Spring menu ideas' },
  Permission: createButtonVisit(createTabOpener('Pocket'), 'Scan', 'Use your camera'),
  Intake: { openScreen: page => openSavedItem(page, /^Valley Dairy/), text: /^Added to stock by/ },
  IntakeReview: {
    async openScreen(page) {
      const line = { name: 'Oat milk', quantityMilli: 6000, uncertainFields: ['quantity'] };
      await stubOcrOutput(page, { lines: [line] });
      await openTab(page, 'Pocket');
      await pickPhoto(page, 'Scan a saved photo', await renderText([]));
    },
    text: 'Add as new',
  },
  Document: { openScreen: page => openSavedItem(page, /^Spring menu/), text: 'Share' },
  Handwriting: {
    async openScreen(page) {
      await stubOcrOutput(page, { text: 'Iced matcha', uncertainWords: ['matcha'] });
      await openTab(page, 'Pocket');
      await scanHandwriting(page, await renderText([]));
    },
    text: /1 word to check/,
    async closeScreen(page) {
      await goBack(page);
      await getButton(page, 'Discard').click();
      await page.getByRole('tablist').waitFor();
    },
  },
  RecordMeeting: { openScreen: openRecorder, text: 'Start recording' },
  Minutes: { openScreen: openSeededMinutes, text: 'Action points' },
  Transcript: createButtonVisit(openSeededMinutes, 'Transcript and audio', /^Morning everyone/),

  Shop: { openScreen: createSectionOpener('Today'), text: '#10486' },
  Receipt: createButtonVisit(createSectionOpener('Today'), /#10486/, 'Total'),
  ShopBookings: { openScreen: createSectionOpener('Bookings'), text: 'Lucy Chen' },
  Booking: createButtonVisit(createSectionOpener('Bookings'), /Lucy Chen/, 'Party size'),
  NewBooking: createButtonVisit(createSectionOpener('Bookings'), 'New booking', 'Party size'),
  ShopStock: { openScreen: createSectionOpener('Stock'), text: 'Almond croissant' },
  ShopApprovals: { openScreen: createSectionOpener('Approvals'), text: 'History' },
  TillApproval: createButtonVisit(createSectionOpener('Approvals'), /Refund · £12.00/, 'Asked by'),

  Assistant: { openScreen: createTabOpener('Assistant'), text: 'Cheapest' },
  AssistantTasks: { openScreen: openTaskApprovals, text: 'Tidy the Downloads folder' },

  Settings: { openScreen: openSettings, text: 'Preferences' },
  Profile: { openScreen: page => openSetting(page, 'Profile'), text: 'Business' },
  NotificationSettings: {
    openScreen: page => openSetting(page, /^Notifications/),
    text: 'Team messages',
  },
  DeleteAccount: { openScreen: page => openSetting(page, 'Delete account'), text: 'Your password' },
} satisfies Record<RouteName | `Shop${'Bookings' | 'Stock' | 'Approvals'}`, ScreenVisit>;
