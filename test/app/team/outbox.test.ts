import { waitFor } from '@testing-library/react-native';
import { AppError } from '../../../contracts/errors';
import { MEGABYTE } from '../../../contracts/media';
import type { NewTeamMessage } from '../../../contracts/team/models';
import { FileTransferError } from '../../../src/services/device/files';
import { getMediaPath, loadMedia } from '../../../src/shared/redux/media/mediaCache';
import { MAX_CACHE_BYTES } from '../../../src/shared/redux/media/mediaCacheSlice';
import { selectUserId } from '../../../src/shared/redux/session/sessionSlice';
import { closeSession } from '../../../src/shared/redux/session/sessionThunks';
import { listUnsentWork } from '../../../src/shared/redux/session/unsentWork';
import { selectOutboxEntries } from '../../../src/shared/redux/team/outboxSlice';
import { queueMessage } from '../../../src/shared/redux/team/outboxThunks';
import { getTeamMedia } from '../../../src/shared/redux/team/teamMedia';
import { writeJson } from '../../../src/shared/storage/json';
import { SESSION_KEY } from '../../../src/shared/storage/keys';
import { startApp } from '../../../src/startApp';
import { business, staff } from '../../support/app/members';
import { createTeamApp, listStoredMessages } from '../../support/app/team';
import type { TestApp } from '../../support/app/testApp';

const fileMessage = {
  id: 'rota',
  channelId: 'shop',
  authorId: staff.id,
  text: '',
  kind: 'file',
  fileName: 'rota.pdf',
  contentType: 'application/pdf',
  mediaKey: 'rota-key',
  mediaBytes: MEGABYTE,
} as const;

let app: TestApp;
let runningApp: ReturnType<typeof startApp>;

/** Starts the store and the session tasks without rendering a screen. */
async function launchApp() {
  runningApp = startApp(app);
  await waitFor(() => expect(selectUserId(runningApp.store.getState())).toBe(staff.id));
}

async function restartApp() {
  runningApp.stop();
  await launchApp();
}

function setOnline(isOnline: boolean) {
  app.backend.setReachable(isOnline);
  app.device.connectivity.setOnline(isOnline);
}

function queueText(id: string, channelId = 'shop') {
  const message: NewTeamMessage = { id, channelId, authorId: staff.id, kind: 'text', text: id };
  return runningApp.store.dispatch(queueMessage(message));
}

async function queueFile() {
  const relativePath = getMediaPath(staff.id, getTeamMedia(fileMessage));
  await app.device.files.keepFile('file:///cache/rota.pdf', relativePath);
  await runningApp.store.dispatch(queueMessage(fileMessage));
}

function waitForStoredIds(expectedIds: string[], channelId?: string) {
  return waitFor(
    () => expect(listStoredMessages(app, channelId).map(({ id }) => id)).toEqual(expectedIds),
    { timeout: 20_000 },
  );
}

const listEntries = () => selectOutboxEntries(runningApp.store.getState());

beforeEach(async () => {
  app = createTeamApp();
  app.backend.auth.setUserId(staff.id);
  await writeJson(app.device.storage, SESSION_KEY, { user: staff, business });
  await launchApp();
});

afterEach(() => runningApp.stop());

it('delivers 200 offline messages once each and in order, across a restart and a dropped connection', async () => {
  const ids = Array.from({ length: 200 }, (_, index) => `message-${index}`);
  setOnline(false);
  for (const id of ids) {
    await queueText(id);
  }
  await restartApp();
  const { createDocument } = app.backend;
  app.backend.createDocument = async (path, ...parameters) => {
    await createDocument(path, ...parameters);
    if (path.endsWith('/message-99')) {
      setOnline(false);
      throw new AppError({ code: 'unavailable' });
    }
  };

  setOnline(true);
  await waitForStoredIds(ids.slice(0, 100));
  await restartApp();
  setOnline(true);

  await waitForStoredIds(ids);
  expect(listUnsentWork(runningApp.store.getState())).toEqual([]);
});

it('retries automatically when the server is unreachable but the phone is online', async () => {
  jest
    .spyOn(app.backend, 'createDocument')
    .mockRejectedValueOnce(new AppError({ code: 'unavailable' }));
  await queueText('first');
  await queueText('second');
  await waitForStoredIds(['first', 'second']);
});

it('uploads its copy of a file after a restart', async () => {
  setOnline(false);
  await queueFile();
  await restartApp();
  setOnline(true);
  await waitForStoredIds(['rota']);
  expect(app.device.files.uploadFile).toHaveBeenCalledTimes(1);
});

it('sends a text after the slow upload that precedes it', async () => {
  let finishUpload = () => {};
  app.device.files.uploadFile.mockReturnValue(new Promise(resolve => (finishUpload = resolve)));
  await queueFile();
  await queueText('after');
  finishUpload();
  await waitForStoredIds(['rota', 'after']);
});

it('sends to another chat during a slow upload', async () => {
  app.device.files.uploadFile.mockReturnValue(new Promise(() => {}));
  await queueFile();
  await queueText('direct', 'ben.priya');
  await waitForStoredIds(['direct'], 'ben.priya');
});

it('sends the messages that follow a refused upload', async () => {
  app.device.files.uploadFile.mockRejectedValue(new FileTransferError('refused', 'HTTP 403'));
  await queueFile();
  await queueText('after');
  await waitForStoredIds(['after']);
});

it('restores the failed state of a refused message after a restart', async () => {
  jest
    .spyOn(app.backend, 'createDocument')
    .mockRejectedValueOnce(new AppError({ code: 'forbidden' }));
  await queueText('refused');
  await waitFor(() => expect(listEntries()).toMatchObject([{ state: 'failed' }]));
  await restartApp();
  await waitFor(() => expect(listEntries()).toMatchObject([{ state: 'failed' }]));
});

it('sends its entries when every other stored value of the user is unreadable', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  setOnline(false);
  await queueText('kept');
  for (const name of ['mirror/index', 'drafts', 'outbox/damaged']) {
    await app.device.storage.setItem(`users/${staff.id}/${name}`, '{"truncated');
  }
  await restartApp();
  setOnline(true);
  await waitForStoredIds(['kept']);
});

it('names unsent messages for the sign-out warning', async () => {
  setOnline(false);
  await queueText('first');
  await queueText('second');
  expect(listUnsentWork(runningApp.store.getState())).toEqual(['2 team messages']);
});

it('creates no message for an upload that finishes after sign-out', async () => {
  let finishUpload = () => {};
  const upload = new Promise<void>(resolve => (finishUpload = resolve));
  app.device.files.uploadFile.mockReturnValue(upload);
  await queueFile();
  await waitFor(() => expect(app.device.files.uploadFile).toHaveBeenCalled());
  const signOut = runningApp.store.dispatch(closeSession());
  finishUpload();
  await signOut;
  expect(listStoredMessages(app)).toEqual([]);
});

describe('the media cache', () => {
  const createMedia = (key: string) => ({
    ...getTeamMedia({ ...fileMessage, mediaKey: key }),
    byteCount: MAX_CACHE_BYTES,
  });
  const loadFile = (key: string) =>
    runningApp.store.dispatch(loadMedia(staff.id, createMedia(key)));
  const hasFile = (key: string) =>
    app.device.files.sourcesByPath.has(getMediaPath(staff.id, createMedia(key)));

  it('serves a downloaded file offline', async () => {
    const uri = await loadFile('photo');
    setOnline(false);
    expect(await loadFile('photo')).toBe(uri);
  });

  it('evicts the oldest file beyond MAX_CACHE_BYTES', async () => {
    await loadFile('older');
    await loadFile('newer');
    expect([hasFile('older'), hasFile('newer')]).toEqual([false, true]);
  });

  it('never evicts the attachment of an unsent message', async () => {
    app.device.files.uploadFile.mockReturnValue(new Promise(() => {}));
    await queueFile();
    await loadFile('large');
    expect(hasFile(fileMessage.mediaKey)).toBe(true);
  });
});
