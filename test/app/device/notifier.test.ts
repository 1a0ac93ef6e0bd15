import notifee, { EventType } from '@notifee/react-native';
import { createNativeNotifier } from '../../../src/services/device/native/notifier';
import { getLastNotification, nativeNotifee } from '../../support/app/device/notifeeMock';

jest.mock('@notifee/react-native', () =>
  require('../../support/app/device/notifeeMock').loadAndroidNotifee(),
);

const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const notification = { id: 'n1', title: 'Priya', body: 'Hello', data: { conversationId: 'c1' } };
const openPress = { notificationId: 'n1', action: 'open', data: notification.data };

/** Subscribes a listener once the initial notification has been read, and returns it. */
async function subscribeAfterLaunch() {
  const notifier = createNativeNotifier();
  await nativeNotifee.getInitialNotification.mock.results.at(-1)?.value;
  const listener = jest.fn();
  notifier.watchPresses(listener);
  return listener;
}

describe('display', () => {
  it.each([
    [false, 'messages'],
    [true, 'silent'],
  ])('with isSilent %s uses the channel %s', async (isSilent, channelId) => {
    await createNativeNotifier().display({ ...notification, isSilent });
    expect(nativeNotifee.createChannel).toHaveBeenLastCalledWith(
      expect.objectContaining({ id: channelId }),
    );
    expect(getLastNotification()).toMatchObject({ ...notification, android: { channelId } });
  });

  it('escapes HTML in the text', async () => {
    await createNativeNotifier().display({ ...notification, body: 'Tea & <b>cake' });
    expect(getLastNotification()?.body).toBe('Tea &amp; &lt;b>cake');
  });

  it('accepts an empty body', async () => {
    await createNativeNotifier().display({ ...notification, id: 'empty', body: '' });
    expect(getLastNotification()?.id).toBe('empty');
  });
});

describe('displayIncomingCall', () => {
  beforeEach(() =>
    createNativeNotifier().displayIncomingCall({ ...notification, timeoutMs: 30_000 }),
  );

  it('rings full screen until timeoutMs', () => {
    expect(getLastNotification()?.android).toMatchObject({
      category: 'call',
      loopSound: true,
      timeoutAfter: 30_000,
      fullScreenAction: { launchActivity: 'default' },
    });
  });

  it('launches the activity for Answer only', () => {
    const pressActions = getLastNotification()?.android?.actions?.map(action => action.pressAction);
    expect(pressActions).toEqual([{ id: 'decline' }, { id: 'answer', launchActivity: 'default' }]);
  });
});

describe('watchPresses', () => {
  it('reports a press in the foreground', async () => {
    const listener = await subscribeAfterLaunch();
    onForegroundEvent.mock.lastCall?.[0]({ type: EventType.PRESS, detail: { notification } });
    expect(listener.mock.calls).toEqual([[openPress]]);
  });

  it('reports an action in the background', async () => {
    const listener = await subscribeAfterLaunch();
    await onBackgroundEvent.mock.lastCall?.[0]({
      type: EventType.ACTION_PRESS,
      detail: { notification, pressAction: { id: 'decline' } },
    });
    expect(listener.mock.calls).toEqual([[{ ...openPress, action: 'decline' }]]);
  });

  it('replays the press that caused a cold start', async () => {
    nativeNotifee.getInitialNotification.mockResolvedValueOnce({ notification });
    expect((await subscribeAfterLaunch()).mock.calls).toEqual([[openPress]]);
  });

  it('reports a cold-start press once when it also arrives as an event', async () => {
    nativeNotifee.getInitialNotification.mockResolvedValueOnce({ notification });
    const listener = await subscribeAfterLaunch();
    await onBackgroundEvent.mock.lastCall?.[0]({ type: EventType.PRESS, detail: { notification } });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a dismissal', async () => {
    const listener = await subscribeAfterLaunch();
    onForegroundEvent.mock.lastCall?.[0]({ type: EventType.DISMISSED, detail: { notification } });
    expect(listener).not.toHaveBeenCalled();
  });
});

it('lists the id and data of each displayed notification', async () => {
  nativeNotifee.getDisplayedNotifications.mockResolvedValueOnce([{ id: 'n1', notification }]);
  expect(await createNativeNotifier().listDisplayed()).toEqual([
    { id: 'n1', data: notification.data },
  ]);
});
