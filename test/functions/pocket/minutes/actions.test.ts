import { HOUR_MS } from '../../../../contracts/durations';
import { MAX_MEETING_BYTES } from '../../../../contracts/pocket/minutes/limits';
import { eraseMinutesData } from '../../../../functions/src/pocket/minutes/eraseUserData';
import { expectRefusal } from '../../../support/backend/expectRefusal';
import { downloadFile, uploadFile } from '../../../support/backend/media';
import {
  buildMeetingInput,
  createMeeting,
  MINUTES_ID as minutesId,
  SEGMENT_AUDIO,
} from '../../../support/backend/minutes';
import { createTestShop, type TestShop } from '../../../support/backend/testShop';
import { readDocxParagraphs } from '../../../support/readDocx';

const segmentInput = { minutesId, segmentIndex: 0 };
const content = { title: 'Spring plans', summary: 'Busy.', decisions: [], actions: [] };

async function listMinutesPaths(shop: TestShop): Promise<string[]> {
  const { documentsByPath, mediaKeys } = await shop.readStoredData();
  return [...Object.keys(documentsByPath), ...mediaKeys].filter(path => path.includes('/minutes/'));
}

describe('createMinutes', () => {
  it.each([
    [{ durationMs: 3 * HOUR_MS }, 'A recording can last up to 2 hours.'],
    [{ byteCount: MAX_MEETING_BYTES + 1 }, 'A recording can be up to 50 MB.'],
    [{ contentType: 'application/pdf' }, "That file isn't an audio recording."],
  ])('refuses a file with %j', async (fields, message) => {
    const shop = await createTestShop();
    const input = buildMeetingInput([10]);
    const segments = input.segments.map(segment => ({ ...segment, ...fields }));
    await expect(
      shop.callAction(shop.staff, 'createMinutes', { ...input, segments }),
    ).rejects.toMatchObject({ details: { issues: [{ message }] } });
  });

  it('changes nothing when it is repeated', async () => {
    const shop = await createMeeting();
    await shop.uploadSegment(0);
    await shop.expectNoWrites(() =>
      shop.callAction(shop.staff, 'createMinutes', buildMeetingInput([10])),
    );
  });
});

describe('uploads', () => {
  it('refuses to confirm a file that has not arrived', async () => {
    const shop = await createMeeting();
    await expectRefusal(shop.callAction(shop.staff, 'confirmSegmentUpload', segmentInput), {
      code: 'upload_failed',
    });
  });

  it('starts one transcription for a repeated confirmation', async () => {
    const shop = await createMeeting();
    await shop.uploadSegment(0);
    await shop.callAction(shop.staff, 'confirmSegmentUpload', segmentInput);
    expect(await shop.listTaskIds()).toHaveLength(1);
  });

  it('signs no upload for a confirmed file', async () => {
    const shop = await createMeeting();
    await shop.uploadSegment(0);
    expect(await shop.callAction(shop.staff, 'createSegmentUpload', segmentInput)).toEqual({
      target: null,
    });
  });

  it('gives the owner a URL of the audio', async () => {
    const shop = await createMeeting();
    await shop.uploadSegment(0);
    const { url } = await shop.callAction(shop.staff, 'getSegmentUrl', segmentInput);
    expect(await downloadFile(url)).toEqual(SEGMENT_AUDIO);
  });
});

describe('saveMinutes', () => {
  it('stores the edited content', async () => {
    const shop = await createMeeting();
    await shop.processMeeting();
    await shop.callAction(shop.staff, 'saveMinutes', { minutesId, ...content });
    expect(await shop.getMinutes()).toMatchObject({ ...content, state: 'saved' });
  });

  it('stores minutes that were written after a failure', async () => {
    const shop = await createMeeting([10], { speechRecognizer: null });
    await shop.processMeeting();
    await shop.callAction(shop.staff, 'saveMinutes', { minutesId, ...content });
    expect(await shop.getMinutes()).toMatchObject({ state: 'saved', failure: null });
  });

  it('refuses while the minutes are processing', async () => {
    const shop = await createMeeting();
    await expectRefusal(shop.callAction(shop.staff, 'saveMinutes', { minutesId, ...content }), {
      code: 'minutes_processing',
    });
  });
});

it("exports an action point with its owner's name and due date", async () => {
  const shop = await createMeeting();
  await shop.processMeeting();
  const { url } = await shop.callAction(shop.staff, 'exportMinutes', { minutesId });
  expect(await readDocxParagraphs(await downloadFile(url))).toContain(
    'Send the new menu (Priya Staff, due 11 March 2026)',
  );
});

describe('deletion', () => {
  it('removes the minutes, the transcript, the audio and the export', async () => {
    const shop = await createMeeting();
    await shop.processMeeting();
    await shop.callAction(shop.staff, 'exportMinutes', { minutesId });
    await shop.callAction(shop.staff, 'deleteMinutes', { minutesId });
    expect([await listMinutesPaths(shop), await shop.listTranscripts()]).toEqual([[], []]);
  });

  it('removes audio that arrives after the deletion', async () => {
    const shop = await createMeeting();
    const { target } = await shop.callAction(shop.staff, 'createSegmentUpload', segmentInput);
    await shop.callAction(shop.staff, 'deleteMinutes', { minutesId });
    expect(target && (await uploadFile(target, SEGMENT_AUDIO))).toBe(200);
    shop.clock.advanceTime(HOUR_MS);
    await shop.runDueJobs();
    expect(await listMinutesPaths(shop)).toEqual([]);
  });

  it("erases a user's minutes", async () => {
    const shop = await createMeeting();
    await shop.processMeeting();
    await eraseMinutesData(shop.context, shop.staff.id);
    expect(await listMinutesPaths(shop)).toEqual([]);
  });

  it("keeps a colleague's minutes when a user is erased", async () => {
    const shop = await createMeeting();
    await shop.expectNoWrites(() => eraseMinutesData(shop.context, shop.secondStaff.id));
  });
});

describe("another user's minutes", () => {
  let shop: TestShop;
  beforeAll(async () => {
    const meetingShop = await createMeeting();
    await meetingShop.processMeeting();
    shop = meetingShop;
  });

  it.each([
    'createMinutes',
    'createSegmentUpload',
    'confirmSegmentUpload',
    'getSegmentUrl',
    'retryMinutes',
    'saveMinutes',
    'exportMinutes',
    'deleteMinutes',
  ] as const)("refuse %s to the business's owner", async action => {
    const input = { ...buildMeetingInput([10]), ...segmentInput, ...content };
    await expectRefusal(shop.callAction(shop.owner, action, input), { code: 'not_found' });
  });
});
