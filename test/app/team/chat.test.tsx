import { screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../../contracts/errors';
import {
  getReadMarkersPath,
  getTeamChannelsPath,
  getTeamMessagesPath,
  MAX_FILE_BYTES,
} from '../../../contracts/team/models';
import { PAGE_SIZE } from '../../../src/hooks/data/useLiveQuery';
import { FileTransferError } from '../../../src/services/device/files';
import { createNotificationData } from '../../../src/shared/redux/notifications/notificationData';
import { sampleDocument } from '../../support/app/device/pickers';
import { business, staff } from '../../support/app/members';
import {
  attachFile,
  createTeamApp,
  launchInShopChat,
  listStoredMessages,
  openShopChat,
  SHOP_MESSAGES_PATH,
} from '../../support/app/team';
import {
  applyChange,
  enterText,
  pressControl,
  sendText,
  type TestApp,
} from '../../support/app/testApp';
import { createChannel, createTextMessage } from '../../support/teamMessages';

const MARKERS_PATH = getReadMarkersPath(staff.id);
const nowMs = Date.now();

async function launchWithUnreadMessage(): Promise<TestApp> {
  const app = createTeamApp();
  const message = createTextMessage('Milk is in', nowMs);
  app.backend.putDocuments(SHOP_MESSAGES_PATH, message);
  app.backend.putDocuments(getTeamChannelsPath(business.id), createChannel(message));
  await app.launchAppAs(staff);
  await screen.findByRole('tab', { name: 'Team, 1 new' });
  return app;
}

function pressNotification({ device }: TestApp, channelId: string) {
  const data = createNotificationData(staff.id, { type: 'teamChannel', id: channelId });
  return applyChange(() =>
    device.notifier.emitPress({ notificationId: 'event-1', action: 'open', data }),
  );
}

describe('unread messages', () => {
  it('marks where the new messages begin', async () => {
    await launchWithUnreadMessage();
    await openShopChat();
    expect(await screen.findByText('New messages')).toBeOnTheScreen();
  });

  it('clears the badge when the chat is read on another phone', async () => {
    const { backend } = await launchWithUnreadMessage();
    await applyChange(() => backend.setDocument(`${MARKERS_PATH}/shop`, { readUntilMs: nowMs }));
    expect(await screen.findByRole('tab', { name: 'Team' })).toBeOnTheScreen();
  });

  it('stores the marker of an offline visit once the phone is online', async () => {
    const app = await launchWithUnreadMessage();
    await openShopChat();
    await applyChange(() => app.device.appState.setForeground(false));
    const later = createTextMessage('Later', nowMs + 1);
    await applyChange(() => app.backend.putDocuments(SHOP_MESSAGES_PATH, later));
    await app.setOnline(false);
    await applyChange(() => app.device.appState.setForeground(true));
    await app.setOnline(true);
    expect(app.backend.listDocuments({ path: MARKERS_PATH })).toEqual([
      { id: 'shop', readUntilMs: later.sentAt },
    ]);
  });

  it('leaves a message unread that arrives while the app is in the background', async () => {
    const { backend, device } = await launchInShopChat();
    await applyChange(() => device.appState.setForeground(false));
    await applyChange(() => backend.putDocuments(SHOP_MESSAGES_PATH, createTextMessage('Hi', 1)));
    expect(backend.listDocuments({ path: MARKERS_PATH })).toEqual([]);
  });
});

describe('opening a thread', () => {
  it('reads one page of it', async () => {
    const app = createTeamApp();
    const watchQuery = jest.spyOn(app.backend, 'watchQuery');
    await app.launchAppAs(staff);
    await openShopChat();
    const sources = watchQuery.mock.calls.map(([source]) => source);
    expect(sources.filter(({ path }) => path === SHOP_MESSAGES_PATH)).toMatchObject([
      { limit: PAGE_SIZE },
    ]);
  });

  it.each(['dan.maya', 'ben.erased'])(
    'explains a notification for the missing thread %s',
    async channelId => {
      const app = createTeamApp();
      await app.launchAppAs(staff);
      await pressNotification(app, channelId);
      expect(await screen.findByText('Chat not found')).toBeOnTheScreen();
    },
  );

  it('keeps the chat of a former colleague readable, without a composer', async () => {
    const app = createTeamApp();
    const message = createTextMessage('Goodbye', nowMs, { channelId: 'ben.jo', authorId: 'jo' });
    app.backend.putDocuments(getTeamMessagesPath(business.id, 'ben.jo'), message);
    await app.launchAppAs(staff);
    await pressNotification(app, 'ben.jo');
    expect(await screen.findByText('Goodbye')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('queues the first message of a direct chat offline', async () => {
    const app = await launchInShopChat();
    await pressControl('Back');
    await app.setOnline(false);
    await pressControl('New direct chat');
    await pressControl(/Priya Shah/);
    await sendText('  Hello Priya ');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    await app.setOnline(true);
    expect(listStoredMessages(app, 'ben.priya')).toMatchObject([{ text: 'Hello Priya' }]);
  });

  it('shows one sent message for a send whose response is lost', async () => {
    const app = await launchInShopChat();
    const { createDocument } = app.backend;
    const spy = jest.spyOn(app.backend, 'createDocument');
    spy.mockImplementationOnce(async (...parameters) => {
      await createDocument(...parameters);
      throw new AppError({ code: 'unavailable' });
    });
    await sendText('Hello');
    await applyChange(app.device.connectivity.switchNetwork);
    await waitFor(() => expect(spy).toHaveBeenCalledTimes(2));
    expect(listStoredMessages(app)).toHaveLength(1);
    expect(screen.getAllByRole('img', { name: 'Sent' })).toHaveLength(1);
  });

  it('keeps the draft when the outbox cannot store it', async () => {
    const { device } = await launchInShopChat();
    await enterText('Message', 'Hello');
    jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));
    await pressControl('Send');
    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });
});

describe('attachments', () => {
  async function sendRefusedFile(): Promise<TestApp> {
    const app = await launchInShopChat();
    app.device.files.uploadFile.mockRejectedValueOnce(new FileTransferError('refused', 'HTTP 403'));
    await attachFile();
    await pressControl('Send');
    await screen.findByText(/Not sent. The upload was refused/);
    return app;
  }

  async function deleteRefusedFile(): Promise<TestApp> {
    const app = await sendRefusedFile();
    await pressControl('Delete');
    await pressControl('Delete message');
    return app;
  }

  it('sends a photo with its caption', async () => {
    const app = await launchInShopChat();
    await pressControl('Attach');
    await pressControl('Choose a photo');
    await enterText('Add a caption', 'New display');
    await pressControl('Send');
    expect(listStoredMessages(app)).toMatchObject([{ kind: 'photo', text: 'New display' }]);
  });

  it('sends a slow upload to the chat where it was attached', async () => {
    const app = await launchInShopChat();
    let finishUpload = () => {};
    app.device.files.uploadFile.mockReturnValue(new Promise(resolve => (finishUpload = resolve)));
    await attachFile();
    await pressControl('Send');
    await pressNotification(app, 'ben.priya');
    await applyChange(finishUpload);
    expect(listStoredMessages(app)).toMatchObject([{ fileName: sampleDocument.name }]);
    expect(listStoredMessages(app, 'ben.priya')).toEqual([]);
  });

  it('names the limit for a file over 25 MB', async () => {
    const { device } = await launchInShopChat();
    const largeFile = { ...sampleDocument, byteCount: MAX_FILE_BYTES + 1 };
    device.documentPicker.pickDocument.mockResolvedValue(largeFile);
    await attachFile();
    expect(await screen.findByText('A file can be up to 25 MB.')).toBeOnTheScreen();
  });

  it('sends a refused upload on Retry', async () => {
    const app = await sendRefusedFile();
    await pressControl('Retry');
    expect(listStoredMessages(app)).toMatchObject([{ kind: 'file' }]);
  });

  it('removes a deleted message from the thread', async () => {
    await deleteRefusedFile();
    expect(screen.queryByText(sampleDocument.name)).not.toBeOnTheScreen();
  });

  it("removes a deleted message's copy of its file", async () => {
    const { device } = await deleteRefusedFile();
    expect(device.files.sourcesByPath.size).toBe(0);
  });

  it('opens a downloaded file under its original name', async () => {
    const { device } = await launchInShopChat({
      ...createTextMessage('', nowMs, { id: 'rota' }),
      kind: 'file',
      fileName: 'Rota.pdf',
      contentType: 'application/pdf',
      mediaKey: 'rota-key',
      mediaBytes: 2048,
    });
    await pressControl('Open Rota.pdf, 2 KB');
    expect(device.files.openFile).toHaveBeenCalledWith({
      uri: await device.files.downloadFile.mock.results[0]?.value,
      name: 'Rota.pdf',
      contentType: 'application/pdf',
    });
  });
});
