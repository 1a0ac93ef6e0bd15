import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../contracts/durations';
import {
  getMinutesRef,
  getSegmentKey,
  getTranscripts,
  type StoredMinutes,
} from '../../functions/src/pocket/minutes/collections';
import type { Shop } from './account';
import { createAdminContext } from './admin';

export const SEEDED_MINUTES_ID = 'team-meeting';

const DURATION_MS = 24 * MINUTE_MS;
const SAMPLE_RATE_HZ = 4000;

const SPOKEN_LINES: [positionSec: number, text: string][] = [
  [4, "Morning everyone let's keep this one short"],
  [21, 'The spring menu starts on the first of March'],
  [95, 'Saturday mornings are short of one person'],
  [168, 'We agreed to open at half past seven on Saturdays from February'],
  [301, 'Oat milk keeps running out before the Thursday delivery'],
  [344, "Let's double the oat milk order"],
  [372, 'Ben can you ring Valley Dairy about the order'],
  [880, 'Priya will price the three new cakes'],
  [1265, 'Jo could you put up the February rota'],
  [1422, "That's everything thanks all"],
];

/** Returns an 8-bit mono WAV file of silence, so that the seeded meeting can be played. */
function createSilentAudio(): Buffer {
  const sampleCount = (DURATION_MS / SECOND_MS) * SAMPLE_RATE_HZ;
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + sampleCount, 4);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 28); // bytes per second
  header.writeUInt16LE(1, 32); // bytes per sample
  header.writeUInt16LE(8, 34); // bits per sample
  header.writeUInt32LE(sampleCount, 40);
  return Buffer.concat([header, Buffer.alloc(sampleCount, 128)]);
}

function createAction(text: string, positionSec: number, ownerId: string, dueInDays?: number) {
  const dueDate =
    dueInDays === undefined
      ? null
      : new Date(Date.now() + dueInDays * DAY_MS).toISOString().slice(0, 10);
  const positionMs = positionSec * SECOND_MS;
  return { id: `action-${positionMs}`, text, positionMs, ownerId, ownerName: '', dueDate };
}

/** Gives the owner the minutes of this morning's meeting, ready to check. */
export async function seedMinutes({ businessId, owner, ben, priya, jo }: Shop): Promise<void> {
  const context = createAdminContext(businessId);
  const file = { content: createSilentAudio(), contentType: 'audio/wav' };
  const span = { startMs: 0, durationMs: DURATION_MS };
  const minutes: StoredMinutes = {
    id: SEEDED_MINUTES_ID,
    ownerId: owner.id,
    state: 'ready',
    failure: null,
    startedAt: Timestamp.fromMillis(Date.now() - HOUR_MS),
    durationMs: DURATION_MS,
    bookmarksMs: [],
    segments: [
      { ...span, contentType: file.contentType, byteCount: file.content.length, isUploaded: true },
    ],
    parts: [{ ...span, segmentIndex: 0, transcribedMs: 0, state: 'done', failure: null }],
    title: 'Weekly team meeting',
    summary:
      'The spring menu starts on 1 March. Saturday mornings are short of one person, and oat milk keeps running out.',
    decisions: [
      { id: 'decision-1', text: 'Open at 7:30 on Saturdays from February', positionMs: 168_000 },
      { id: 'decision-2', text: 'Double the oat milk order', positionMs: 344_000 },
    ],
    actions: [
      createAction('Ring Valley Dairy about the order', 372, ben.id, 2),
      createAction('Price the three new cakes', 880, priya.id, 11),
      createAction('Put up the February rota', 1265, jo.id),
    ],
  };
  const lines = SPOKEN_LINES.map(([positionSec, text]) => ({
    startMs: positionSec * SECOND_MS,
    endMs: (positionSec + 4) * SECOND_MS,
    text,
  }));
  await Promise.all([
    context.mediaStore.put(getSegmentKey(context, minutes.id, 0), file),
    getMinutesRef(context, minutes.id).set(minutes),
    getTranscripts(context, minutes.id).doc('0').set({ id: '0', ownerId: owner.id, lines }),
  ]);
}
