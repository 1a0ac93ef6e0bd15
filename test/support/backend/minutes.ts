import { MINUTE_MS } from '../../../contracts/durations';
import { listData, requireData } from '../../../functions/src/database/documents';
import type { BusinessContext } from '../../../functions/src/dependencies';
import {
  getMinutesRef,
  getTranscriptionTasks,
  getTranscripts,
} from '../../../functions/src/pocket/minutes/collections';
import { runTranscription } from '../../../functions/src/pocket/minutes/runTranscription';
import { START_TIME_MS } from './fakes';
import { uploadFile } from './media';
import { createTestShop } from './testShop';

export const MINUTES_ID = 'meeting-1';
export const SEGMENT_AUDIO = Buffer.from('audio');

export function buildMeetingInput(durationsMin: number[]) {
  return {
    minutesId: MINUTES_ID,
    title: 'Tuesday meeting',
    startedAtMs: START_TIME_MS,
    bookmarksMs: [],
    segments: durationsMin.map(durationMin => ({
      durationMs: durationMin * MINUTE_MS,
      byteCount: SEGMENT_AUDIO.length,
      contentType: 'audio/mp4',
    })),
  };
}

/** Creates a shop whose `staff` has declared a meeting with one file for each of `durationsMin`. */
export async function createMeeting(durationsMin = [10], overrides?: Partial<BusinessContext>) {
  const shop = await createTestShop(overrides);
  const { context, staff } = shop;
  const minutesId = MINUTES_ID;
  await shop.callAction(staff, 'createMinutes', buildMeetingInput(durationsMin));

  async function putSegment(segmentIndex: number): Promise<void> {
    const { target } = await shop.callAction(staff, 'createSegmentUpload', {
      minutesId,
      segmentIndex,
    });
    expect(target && (await uploadFile(target, SEGMENT_AUDIO))).toBe(200);
  }

  async function uploadSegment(segmentIndex: number): Promise<void> {
    await putSegment(segmentIndex);
    await shop.callAction(staff, 'confirmSegmentUpload', { minutesId, segmentIndex });
  }

  async function listTaskIds(): Promise<string[]> {
    const query = getTranscriptionTasks(context).where('businessId', '==', shop.businessId);
    const { docs } = await query.get();
    return docs.sort((a, b) => a.data().partIndex - b.data().partIndex).map(task => task.id);
  }

  /** Does what the triggers do: runs each transcription task, then each job. */
  async function runTriggers(): Promise<void> {
    for (const taskId of await listTaskIds()) {
      await runTranscription(context, taskId);
    }
    await shop.runDueJobs();
  }

  return {
    ...shop,
    uploadSegment,
    listTaskIds,
    runTriggers,
    async processMeeting(): Promise<void> {
      for (const segmentIndex of durationsMin.keys()) {
        await uploadSegment(segmentIndex);
      }
      await runTriggers();
    },
    getMinutes: async () => requireData(await getMinutesRef(context, minutesId).get()),
    listTranscripts: async () => listData(await getTranscripts(context, minutesId).get()),
  };
}
