import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
  type DocumentData,
} from 'firebase/firestore';
import { MAX_PHOTO_BYTES } from '../../contracts/media';
import { getDirectChannelId, SHOP_CHANNEL_ID } from '../../contracts/team/channelIds';
import {
  getReadMarkersPath,
  getTeamChannelsPath,
  getTeamMediaKey,
  getTeamMessagesPath,
  MAX_FILE_BYTES,
  MAX_FILE_NAME_LENGTH,
  MAX_TEAM_TEXT_LENGTH,
  MAX_VOICE_NOTE_SEC,
  WAVEFORM_LENGTH,
} from '../../contracts/team/models';
import { describeAccess } from '../support/rules/describeAccess';
import {
  BUSINESS_ID,
  getFirestoreAs,
  MEMBERS,
  seedDocuments,
} from '../support/rules/rulesEnvironment';

const PAIR = ['secondStaff', 'staff'] as const;
const DIRECT_CHANNEL_ID = getDirectChannelId(...PAIR);
const CHANNELS_PATH = getTeamChannelsPath(BUSINESS_ID);
const MARKER_PATH = `${getReadMarkersPath('staff')}/${SHOP_CHANNEL_ID}`;

const identity = { id: 'message-1', channelId: SHOP_CHANNEL_ID, authorId: 'staff' };
const text = { ...identity, kind: 'text', text: 'Hello', sentAt: serverTimestamp() };
const media = { ...text, text: '', mediaKey: getTeamMediaKey(BUSINESS_ID, identity) };
const photo = {
  ...media,
  kind: 'photo',
  contentType: 'image/jpeg',
  mediaBytes: MAX_PHOTO_BYTES,
  width: 2048,
  height: 1536,
};
const voice = {
  ...media,
  kind: 'voice',
  contentType: 'audio/mp4',
  mediaBytes: 96_000,
  durationSec: MAX_VOICE_NOTE_SEC,
  waveform: '5'.repeat(WAVEFORM_LENGTH),
};
const file = {
  ...media,
  kind: 'file',
  contentType: 'application/pdf',
  mediaBytes: MAX_FILE_BYTES,
  fileName: 'x'.repeat(MAX_FILE_NAME_LENGTH),
};

function getMessagePath(channelId: string): string {
  return `${getTeamMessagesPath(BUSINESS_ID, channelId)}/${identity.id}`;
}

function createAsStaff(message: DocumentData, channelId = SHOP_CHANNEL_ID) {
  return setDoc(doc(getFirestoreAs('staff'), getMessagePath(channelId)), message);
}

describeAccess('the shop channel', {
  path: `${CHANNELS_PATH}/${SHOP_CHANNEL_ID}`,
  data: { kind: 'shop', memberIds: [] },
  allowed: { get: MEMBERS },
});

describeAccess("a direct channel, listed by the staff member's id", {
  path: `${CHANNELS_PATH}/${DIRECT_CHANNEL_ID}`,
  data: { kind: 'direct', memberIds: PAIR },
  listFilters: [where('memberIds', 'array-contains', 'staff')],
  allowed: { get: PAIR, list: ['staff'] },
});

describeAccess("the staff member's message in the shop channel", {
  path: getMessagePath(SHOP_CHANNEL_ID),
  data: text,
  allowed: { get: MEMBERS, list: MEMBERS, create: ['staff'] },
});

describeAccess("the staff member's message in a direct channel", {
  path: getMessagePath(DIRECT_CHANNEL_ID),
  data: { ...text, channelId: DIRECT_CHANNEL_ID },
  allowed: { get: PAIR, list: PAIR, create: ['staff'] },
});

describeAccess("the staff member's read marker", {
  path: MARKER_PATH,
  data: { readUntilMs: 1000.5 },
  changes: { readUntilMs: 2000 },
  allowed: { get: ['staff'], list: ['staff'], create: ['staff'], update: ['staff'] },
});

describe('a new message', () => {
  it.each([
    ['the longest text', { ...text, text: 'é'.repeat(MAX_TEAM_TEXT_LENGTH) }],
    ['the largest photo', photo],
    ['the longest voice note', voice],
    ['the largest file', file],
  ])('can be %s', async (_title, message) => {
    await assertSucceeds(createAsStaff(message));
  });

  it.each([
    ['blank text', { ...text, text: '  ' }],
    ['text over the limit', { ...text, text: 'x'.repeat(MAX_TEAM_TEXT_LENGTH + 1) }],
    ['a caption over the limit', { ...photo, text: 'x'.repeat(MAX_TEAM_TEXT_LENGTH + 1) }],
    ["the client's own time", { ...text, sentAt: Timestamp.fromMillis(0) }],
    ['an unknown field', { ...text, isPinned: true }],
    ['an unknown kind', { ...text, kind: 'video' }],
    ['another id', { ...text, id: 'message-2' }],
    ['another channelId', { ...text, channelId: DIRECT_CHANNEL_ID }],
    ['another mediaKey', { ...photo, mediaKey: `${getMessagePath(DIRECT_CHANNEL_ID)}/staff` }],
    ['a photo over the limit', { ...photo, mediaBytes: MAX_PHOTO_BYTES + 1 }],
    ['a photo of another type', { ...photo, contentType: 'image/svg+xml' }],
    ['a voice note over the limit', { ...voice, durationSec: MAX_VOICE_NOTE_SEC + 1 }],
    ['a waveform that is not digits', { ...voice, waveform: 'x'.repeat(WAVEFORM_LENGTH) }],
    ['a file over the limit', { ...file, mediaBytes: MAX_FILE_BYTES + 1 }],
    ['a file name over the limit', { ...file, fileName: `${file.fileName}x` }],
  ])('cannot have %s', async (_title, message) => {
    await assertFails(createAsStaff(message));
  });

  it('cannot have an id with a dot', async () => {
    const path = `${getTeamMessagesPath(BUSINESS_ID, SHOP_CHANNEL_ID)}/a.b`;
    await assertFails(setDoc(doc(getFirestoreAs('staff'), path), { ...text, id: 'a.b' }));
  });

  it.each([
    ['of another pair', getDirectChannelId('manager', 'owner')],
    ['with a member of another business', getDirectChannelId('otherBusiness', 'staff')],
    ['with someone who has left', getDirectChannelId('noMembership', 'staff')],
    ['with oneself', 'staff.staff'],
    ['whose ids are in descending order', 'staff.secondStaff'],
    ['whose id has a trailing dot', `${DIRECT_CHANNEL_ID}.`],
  ])('cannot be in a channel %s', async (_title, channelId) => {
    await assertFails(createAsStaff({ ...text, channelId }, channelId));
  });
});

it('allows a member to read the shop channel before it exists', async () => {
  await assertSucceeds(getDoc(doc(getFirestoreAs('staff'), CHANNELS_PATH, SHOP_CHANNEL_ID)));
});

it('denies the owner a list of all direct channels', async () => {
  const channels = collection(getFirestoreAs('owner'), CHANNELS_PATH);
  await assertFails(getDocs(query(channels, where('kind', '==', 'direct'))));
});

describe('a read marker', () => {
  it('cannot move backwards', async () => {
    await seedDocuments({ [MARKER_PATH]: { readUntilMs: 2000 } });
    await assertFails(setDoc(doc(getFirestoreAs('staff'), MARKER_PATH), { readUntilMs: 1000 }));
  });

  it("cannot be for another pair's channel", async () => {
    const path = `${getReadMarkersPath('staff')}/${getDirectChannelId('manager', 'owner')}`;
    await assertFails(setDoc(doc(getFirestoreAs('staff'), path), { readUntilMs: 1000 }));
  });

  it.each([{ readUntilMs: 'now' }, { readUntilMs: 1, note: 'x' }])('cannot be %j', async data => {
    await assertFails(setDoc(doc(getFirestoreAs('staff'), MARKER_PATH), data));
  });
});
