import { expect, type Page } from '@playwright/test';
import { SWITCH_NETWORK_EVENT } from '../../dev/preview/device/controls';
import { setOnDuty, type Member } from '../../dev/seed/account';
import { getButton } from './controls';
import type { AppOptions } from './fixtures';

declare global {
  interface Window {
    /** The page's latest peer connection and its microphone track. */
    webRtcSpy?: { connection: RTCPeerConnection; microphone: MediaStreamTrack };
  }
}

/** About half a second of Opus. */
const MIN_AUDIO_BYTE_COUNT = 500;

const CALL_PERMISSIONS = { microphone: 'granted', notifications: 'granted' } as const;

type OpenApp = (member: Member, options?: AppOptions) => Promise<Page>;

/** Exposes each new peer connection as `window.webRtcSpy`. The policy `relay` forbids direct paths. */
function spyOnWebRtc(page: Page, policy: RTCIceTransportPolicy = 'all'): Promise<void> {
  return page.evaluate(iceTransportPolicy => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      addTrack(microphone: MediaStreamTrack, ...streams: MediaStream[]) {
        window.webRtcSpy = { connection: this, microphone };
        return super.addTrack(microphone, ...streams);
      }
      setConfiguration(configuration?: RTCConfiguration) {
        super.setConfiguration({ ...configuration, iceTransportPolicy });
      }
    };
  }, policy);
}

export async function openOnDutyPhone(
  openApp: OpenApp,
  member: Member,
  {
    iceTransportPolicy,
    ...options
  }: AppOptions & Pick<RTCConfiguration, 'iceTransportPolicy'> = {},
) {
  await setOnDuty(member, true);
  const phone = await openApp(member, { permissions: CALL_PERMISSIONS, ...options });
  await spyOnWebRtc(phone, iceTransportPolicy);
  return phone;
}

/** Calls the shop from the simulator's page, as Omar Diallo. */
export async function placeCall(simulator: Page): Promise<void> {
  await spyOnWebRtc(simulator);
  await simulator.getByRole('tab', { name: 'Customer call' }).click();
  await getButton(simulator, 'Call the shop').click();
}

export async function answerCall(phone: Page): Promise<void> {
  await getButton(phone, 'Answer').click();
  await expect(phone.getByRole('timer')).toBeVisible();
}

function getReceivedByteCount(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const report = await window.webRtcSpy?.connection.getStats();
    const entries: RTCInboundRtpStreamStats[] = [...(report?.values() ?? [])];
    return entries.find(({ type }) => type === 'inbound-rtp')?.bytesReceived ?? 0;
  });
}

/** Waits until each page's count of received audio bytes has risen from its current value. */
export async function expectAudioToFlow(...pages: Page[]): Promise<void> {
  await Promise.all(
    pages.map(async page => {
      const expectedByteCount = (await getReceivedByteCount(page)) + MIN_AUDIO_BYTE_COUNT;
      await expect.poll(() => getReceivedByteCount(page)).toBeGreaterThan(expectedByteCount);
    }),
  );
}

export function getMicrophoneState(page: Page): Promise<'live' | 'muted' | 'released'> {
  return page.evaluate(() => {
    const microphone = window.webRtcSpy?.microphone;
    if (microphone?.readyState !== 'live') {
      return 'released';
    }
    return microphone.enabled ? 'live' : 'muted';
  });
}

/** Returns the ICE username fragment, which every ICE restart replaces. */
export function getIceUsername(page: Page): Promise<string | undefined> {
  return page.evaluate(
    () => window.webRtcSpy?.connection.currentLocalDescription?.sdp.match(/ice-ufrag:(\S+)/)?.[1],
  );
}

export async function switchNetwork(phone: Page): Promise<void> {
  await phone.evaluate(name => window.dispatchEvent(new Event(name)), SWITCH_NETWORK_EVENT);
}
