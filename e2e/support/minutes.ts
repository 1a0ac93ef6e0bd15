import { expect, type Page } from '@playwright/test';
import { getMinutesPath } from '../../contracts/pocket/minutes/models';
import { getCollection, listData } from '../../functions/src/database/documents';
import type { StoredMinutes } from '../../functions/src/pocket/minutes/collections';
import { MEETING_AUDIO } from '../../test/support/fixtures/meeting';
import { getButton, getVisibleText, openTab } from './controls';
import { openSavedItem } from './pocket';
import type { TestShop } from './testShop';

export const MICROPHONE_GRANTED = { permissions: { microphone: 'granted' } } as const;

export async function openRecorder(page: Page): Promise<void> {
  await openTab(page, 'Pocket');
  await getButton(page, /Meeting minutes/).click();
}

export async function openSeededMinutes(page: Page): Promise<void> {
  await openSavedItem(page, /team meeting/);
}

/** Starts a recording and resolves once it holds a second of audio. */
export async function startRecording(page: Page): Promise<void> {
  await getButton(page, 'Start recording').click();
  await expect(getVisibleText(page, /^0:(?!00)\d\d$/)).toBeVisible();
}

/** Replaces the microphone. Returns a function that plays MEETING_AUDIO into it, to its end. */
export async function replaceMicrophone(page: Page): Promise<() => Promise<void>> {
  const microphone = await page.evaluateHandle(() => {
    const context = new AudioContext();
    const output = context.createMediaStreamDestination();
    // A stream without a running source delivers no samples to the recorder.
    const silence = new ConstantSourceNode(context, { offset: 0 });
    silence.connect(output);
    silence.start();
    navigator.mediaDevices.getUserMedia = async () => output.stream.clone();
    return { context, output };
  });
  return () =>
    microphone.evaluate(async ({ context, output }, bytes) => {
      const buffer = await context.decodeAudioData(new Uint8Array(bytes).buffer);
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(output);
      source.start();
      await new Promise(resolve => source.addEventListener('ended', resolve));
    }, Array.from(MEETING_AUDIO));
}

export async function listMinutes({ context, businessId }: TestShop): Promise<StoredMinutes[]> {
  const minutes = getCollection<StoredMinutes>(context.firestore, getMinutesPath(businessId));
  return listData(await minutes.get());
}
