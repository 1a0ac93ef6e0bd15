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
import { applyChange, createTestApp, pressControl, type TestApp } from '../../support/app/testApp';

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

function notifyStaff({ backend }: TestApp, fields?: Partial<UserNotification>) {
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

async function launchApp(user = staff): Promise<TestApp> {
  const app = createTestApp();
  await app.launchAppAs(user);
  return app;
}

describe('display', () => {
  it('displays each event once', async () => {
    const app = await launchApp();
    await notifyStaff(app);
    await notifyStaff(app, { id: 'event-2' });
    expect(listDisplayedIds(app)).toEqual(['event-1', 'event-2']);
  });

  it('does not display an event again after a restart', async () => {
    const app = await launchApp();
    await notifyStaff(app);
    await app.launchApp();
    await notifyStaff(app, { id: 'event-2' });
    expect(listDisplayedIds(app)).toEqual(['event-1', 'event-2']);
  });

  it('displays only the missed event after the listener restarts', async () => {
    const app = await launchApp();
    const path = getNotificationsPath(staff.id);
    await notifyStaff(app);
    await applyChange(() => app.backend.setListenerError(path, { code: 'unavailable' }));
    await notifyStaff(app, { id: 'event-2' });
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
    await notifyStaff(app, { id: 'event-2' });
    expect(listDisplayedIds(app)).toEqual(['event-2']);
  });

  it('displays nothing for the thread on screen', async () => {
    const app = await openConversation();
    await notifyStaff(app);
    await notifyStaff(app, { id: 'event-2', target: { type: 'conversation', id: 'omar' } });
    expect(listDisplayedIds(app)).toEqual(['event-2']);
  });

  it('displays an event of the open thread while the app is in the background', async () => {
    const app = await openConversation();
    await applyChange(() => app.device.appState.setForeground(false));
    await notifyStaff(app);
    expect(listDisplayedIds(app)).toEqual(['event-1']);
  });

  it('displays nothing of a kind that the user has turned off', async () => {
    const app = await launchApp({ ...staff, notificationPreferences: { needs_person: false } });
    await notifyStaff(app);
    await notifyStaff(app, { id: 'event-2', kind: 'customer_reply' });
    expect(listDisplayedIds(app)).toEqual(['event-2']);
  });

  it('displays a call only if it is silent', async () => {
    const app = await launchApp();
    const call = { kind: 'call', target: { type: 'call', id: 'call-1' } } as const;
    await notifyStaff(app, call);
    await notifyStaff(app, { ...call, id: 'event-2', isSilent: true });
    expect(listDisplayedIds(app)).toEqual(['event-2']);
  });

  it('displays nothing for a user who has signed out', async () => {
    const app = await launchApp();
    await signOut();
    await notifyStaff(app);
    expect(listDisplayedIds(app)).toEqual([]);
  });
});

describe('the tray', () => {
  const listTrayIds = ({ device }: TestApp) => device.notifier.getDisplayed().map(({ id }) => id);

  it('loses only the notifications of the thread that the user opens', async () => {
    const app = await launchApp();
    await applyChange(() => app.backend.putDocuments(CONVERSATIONS_PATH, createConversation()));
    await notifyStaff(app);
    await notifyStaff(app, { id: 'event-2', target: { type: 'conversation', id: 'omar' } });
    await pressControl(/Hannah Webb/);
    expect(listTrayIds(app)).toEqual(['event-2']);
  });

  it("loses the open thread's notification when the app returns to the foreground", async () => {
    const app = await openConversation();
    await applyChange(() => app.device.appState.setForeground(false));
    await notifyStaff(app);
    expect(listTrayIds(app)).toEqual(['event-1']);
    await applyChange(() => app.device.appState.setForeground(true));
    expect(listTrayIds(app)).toEqual([]);
  });
});

describe('a press', () => {
  it('opens the target', async () => {
    const app = await launchApp();
    await applyChange(() => app.backend.putDocuments(CONVERSATIONS_PATH, createConversation()));
    await applyChange(() => emitPress(app));
    expect(await screen.findByRole('heading', { name: 'Hannah Webb' })).toBeOnTheScreen();
  });

  it('opens the target from a cold start', async () => {
    const app = await launchApp();
    await applyChange(() => app.backend.putDocuments(CONVERSATIONS_PATH, createConversation()));
    await app.quitApp();
    emitPress(app);
    await app.launchApp();
    expect(await screen.findByRole('heading', { name: 'Hannah Webb' })).toBeOnTheScreen();
  });

  it('closes the sheet of the screen that it leaves', async () => {
    const app = await launchApp();
    await pressControl('Settings');
    await pressControl(/^Appearance/);
    await screen.findByText('Dark');
    await applyChange(() => emitPress(app));
    expect(screen.queryByText('Dark', { includeHiddenElements: true })).toBeNull();
  });

  it("ignores another user's notification", async () => {
    const app = await launchApp();
    await applyChange(() => emitPress(app, colleague.id));
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });
});

describe('the permission prompt', () => {
  it('disappears once the permission is granted', async () => {
    await launchApp();
    await pressControl('Turn on notifications');
    await pressControl('Continue');
    await screen.findByRole('heading', { name: 'Inbox' });
    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    const app = await launchApp();
    await pressControl('Dismiss');
    await app.launchApp();
    await screen.findByRole('heading', { name: 'Inbox' });
    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });
});

describe('the on-duty toggle', () => {
  function grantPermissions({ device }: TestApp) {
    device.permissions.setStatus('microphone', 'granted');
    device.permissions.setStatus('notifications', 'granted');
  }

  it('asks for the microphone and notifications before it goes on duty', async () => {
    const app = await launchApp();
    await pressControl('On duty', 'switch');
    await screen.findByText('Use your microphone');
    await pressControl('Continue');
    await screen.findByText('Know when you are needed');
    await pressControl('Continue');
    expect(app.backend.getActionInputs('setOnDuty')).toEqual([{ onDuty: true }]);
  });

  it('stays off duty and says why if the microphone is refused', async () => {
    const app = await launchApp();
    await pressControl('On duty', 'switch');
    await pressControl('Not now');
    expect(await screen.findByText(/needs the microphone/)).toBeOnTheScreen();
    expect(app.backend.getActionInputs('setOnDuty')).toEqual([]);
  });

  it('tells an iPhone user that the app must be open to ring', async () => {
    const app = await launchApp();
    grantPermissions(app);
    app.device.appInfo.platform = 'ios';
    await pressControl('On duty', 'switch');
    expect(await screen.findByText(/rings only while Tillside is open/)).toBeOnTheScreen();
    await pressControl('Go on duty');
    expect(app.backend.getActionInputs('setOnDuty')).toEqual([{ onDuty: true }]);
  });

  it('goes off duty without a permission', async () => {
    const app = await launchApp({ ...staff, onDuty: true });
    await pressControl('On duty', 'switch');
    expect(app.backend.getActionInputs('setOnDuty')).toEqual([{ onDuty: false }]);
  });
});
