import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../contracts/durations';
import {
  getNotificationsPath,
  type UserNotification,
} from '../../../contracts/notifications/models';
import { createNotificationData } from '../../../src/shared/redux/notifications/notificationData';
import { CONVERSATIONS_PATH, createConversation, openConversation } from '../../support/app/inbox';
import { colleague, staff } from '../../support/app/members';
import { signOut } from '../../support/app/signIn';
import {
  applyChange,
  createTestApp,
  launchTestApp,
  pressControl,
  type TestApp,
} from '../../support/app/testApp';

const TARGET = { type: 'conversation', id: 'hannah' } as const;

function createNotification(fields: Partial<UserNotification> = {}): UserNotification {
  return {
    id: 'event-1',
    kind: 'needs_person',
    title: 'Hannah Webb needs a person',
    body: 'Can I talk to someone?',
    target: TARGET,
    createdAt: Date.now(),
    expiresAt: Date.now() + MINUTE_MS,
    ...fields,
  };
}

function addNotification({ backend }: TestApp, fields?: Partial<UserNotification>) {
  return applyChange(() =>
    backend.putDocuments(getNotificationsPath(staff.id), createNotification(fields)),
  );
}

function listDisplayedIds({ device }: TestApp): string[] {
  return device.notifier.display.mock.calls.map(([notification]) => notification.id);
}

function emitPress({ device }: TestApp, userId = staff.id) {
  const data = createNotificationData(userId, TARGET);
  device.notifier.emitPress({ notificationId: 'event-1', action: 'open', data });
}

describe('display', () => {
  it('displays each event once', async () => {
    const app = await launchTestApp();
    await addNotification(app);
    await addNotification(app, { id: 'event-2' });
    expect(listDisplayedIds(app)).toEqual(['event-1', 'event-2']);
  });

  it('does not display an event again after a restart', async () => {
    const app = await launchTestApp();
    await addNotification(app);
    await app.launchApp();
    await addNotification(app, { id: 'event-2' });
    expect(listDisplayedIds(app)).toEqual(['event-1', 'event-2']);
  });

  it('displays only the missed event after the listener restarts', async () => {
    const app = await launchTestApp();
    const path = getNotificationsPath(staff.id);
    await addNotification(app);
    await applyChange(() => app.backend.setListenerError(path, { code: 'unavailable' }));
    await addNotification(app, { id: 'event-2' });
    await applyChange(() => {
      app.backend.setListenerError(path, undefined);
      return app.backend.reconnect();
    });
    expect(listDisplayedIds(app)).toEqual(['event-1', 'event-2']);
  });

  it('displays nothing from before the sign-in', async () => {
    const app = createTestApp();
    const earlier = createNotification({ createdAt: Date.now() - MINUTE_MS });
    app.backend.putDocuments(getNotificationsPath(staff.id), earlier);
    await app.launchAppAs(staff);
    await addNotification(app, { id: 'event-2' });
    expect(listDisplayedIds(app)).toEqual(['event-2']);
  });

  it('displays nothing for the thread on screen', async () => {
    const app = await openConversation();
    await addNotification(app);
    await addNotification(app, { id: 'event-2', target: { type: 'conversation', id: 'omar' } });
    expect(listDisplayedIds(app)).toEqual(['event-2']);
  });

  it('displays an event of the open thread while the app is in the background', async () => {
    const app = await openConversation();
    await applyChange(() => app.device.appState.setForeground(false));
    await addNotification(app);
    expect(listDisplayedIds(app)).toEqual(['event-1']);
  });

  it('displays nothing of a kind that the user has turned off', async () => {
    const app = await launchTestApp({ ...staff, notificationPreferences: { needs_person: false } });
    await addNotification(app);
    await addNotification(app, { id: 'event-2', kind: 'customer_reply' });
    expect(listDisplayedIds(app)).toEqual(['event-2']);
  });

  it('displays a call only if it is silent', async () => {
    const app = await launchTestApp();
    const call = { kind: 'call', target: { type: 'call', id: 'call-1' } } as const;
    await addNotification(app, call);
    await addNotification(app, { ...call, id: 'event-2', isSilent: true });
    expect(listDisplayedIds(app)).toEqual(['event-2']);
  });

  it('displays nothing for a user who has signed out', async () => {
    const app = await launchTestApp();
    await signOut();
    await addNotification(app);
    expect(listDisplayedIds(app)).toEqual([]);
  });
});

describe('the tray', () => {
  const listTrayIds = ({ device }: TestApp) => device.notifier.getDisplayed().map(({ id }) => id);

  it('removes only the notifications of the thread that the user opens', async () => {
    const app = await launchTestApp();
    await applyChange(() => app.backend.putDocuments(CONVERSATIONS_PATH, createConversation()));
    await addNotification(app);
    await addNotification(app, { id: 'event-2', target: { type: 'conversation', id: 'omar' } });
    await pressControl(/Hannah Webb/);
    expect(listTrayIds(app)).toEqual(['event-2']);
  });

  it("removes the open thread's notification when the app returns to the foreground", async () => {
    const app = await openConversation();
    await applyChange(() => app.device.appState.setForeground(false));
    await addNotification(app);
    expect(listTrayIds(app)).toEqual(['event-1']);
    await applyChange(() => app.device.appState.setForeground(true));
    expect(listTrayIds(app)).toEqual([]);
  });
});

describe('a press', () => {
  it('opens the target', async () => {
    const app = await launchTestApp();
    await applyChange(() => app.backend.putDocuments(CONVERSATIONS_PATH, createConversation()));
    await applyChange(() => emitPress(app));
    expect(await screen.findByRole('heading', { name: 'Hannah Webb' })).toBeOnTheScreen();
  });

  it('opens the target from a cold start', async () => {
    const app = await launchTestApp();
    await applyChange(() => app.backend.putDocuments(CONVERSATIONS_PATH, createConversation()));
    await app.quitApp();
    emitPress(app);
    await app.launchApp();
    expect(await screen.findByRole('heading', { name: 'Hannah Webb' })).toBeOnTheScreen();
  });

  it('closes the sheet of the screen that it leaves', async () => {
    const app = await launchTestApp();
    await pressControl('Settings');
    await pressControl(/^Appearance/);
    await screen.findByText('Dark');
    await applyChange(() => emitPress(app));
    expect(screen.queryByText('Dark', { includeHiddenElements: true })).toBeNull();
  });

  it("ignores another user's notification", async () => {
    const app = await launchTestApp();
    await applyChange(() => emitPress(app, colleague.id));
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });
});

describe('the permission prompt', () => {
  it('disappears once the permission is granted', async () => {
    await launchTestApp();
    await pressControl('Turn on notifications');
    await pressControl('Continue');
    await screen.findByRole('heading', { name: 'Inbox' });
    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    const app = await launchTestApp();
    await pressControl('Dismiss');
    await app.launchApp();
    await screen.findByRole('heading', { name: 'Inbox' });
    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });
});
