import { createBufferedEmitter } from '../../../src/services/device/bufferedEmitter';
import type {
  NotificationContent,
  NotificationPress,
  Notifier,
} from '../../../src/services/device/notifier';

const BANNER_TIMEOUT_MS = 6000;
const BANNER_STYLE =
  'position:fixed;z-index:10000;top:8px;left:8px;right:8px;max-width:400px;margin:auto;display:flex;' +
  'border-radius:16px;background:#26282b;box-shadow:0 6px 24px #0005';
const BUTTON_STYLE =
  'padding:12px 16px;border:0;background:none;color:#fff;font:14px/20px system-ui;' +
  'text-align:left;white-space:pre-line;cursor:pointer';

/**
 * Shows each notification as a banner: a region named "Notification" that holds a button named
 * "<title> <body>". A silent notification has no banner, as on a phone.
 */
export function createBrowserNotifier(): Notifier {
  const presses = createBufferedEmitter<NotificationPress>();
  const bannersById = new Map<string, { banner: HTMLElement; content: NotificationContent }>();

  function removeBanner(notificationId: string): void {
    bannersById.get(notificationId)?.banner.remove();
    bannersById.delete(notificationId);
  }

  function createButton(
    { id, data }: NotificationContent,
    action: NotificationPress['action'],
    label: string,
  ) {
    const button = document.createElement('button');
    button.textContent = label;
    button.style.cssText = `${BUTTON_STYLE};flex:${action === 'open' ? 1 : 'none'}`;
    button.onclick = () => {
      removeBanner(id);
      presses.emit({ notificationId: id, action, data });
    };
    return button;
  }

  function showBanner(
    content: NotificationContent,
    timeoutMs: number,
    actionButtons: HTMLElement[],
  ) {
    removeBanner(content.id);
    const banner = document.createElement('section');
    banner.ariaLabel = 'Notification';
    banner.style.cssText = BANNER_STYLE;
    banner.append(
      createButton(content, 'open', `${content.title}\n${content.body}`),
      ...actionButtons,
    );
    document.body.append(banner);
    bannersById.set(content.id, { banner, content });
    setTimeout(() => banner.remove(), timeoutMs);
  }

  return {
    async display(notification) {
      if (!notification.isSilent) {
        showBanner(notification, BANNER_TIMEOUT_MS, []);
      }
    },
    async displayIncomingCall(notification) {
      showBanner(notification, notification.timeoutMs, [
        createButton(notification, 'decline', 'Decline'),
        createButton(notification, 'answer', 'Answer'),
      ]);
    },
    listDisplayed: async () => [...bannersById.values()].map(({ content }) => content),
    cancel: async notificationId => removeBanner(notificationId),
    cancelAll: async () => [...bannersById.keys()].forEach(removeBanner),
    watchPresses: presses.subscribe,
  };
}
