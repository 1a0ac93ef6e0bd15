import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../contracts/durations';
import { getFaqsPath } from '../../../contracts/inbox/models';
import { FileTransferError } from '../../../src/services/device/files';
import { sampleImage } from '../../support/app/device/pickers';
import { ASSIGNED_TO_STAFF, openConversation } from '../../support/app/inbox';
import { business } from '../../support/app/members';
import {
  applyChange,
  enterText,
  pressControl,
  sendText,
  type TestApp,
} from '../../support/app/testApp';

const uploadTarget = { url: 'https://media.example/upload', headers: {} };

async function attachPhoto({ backend, device }: TestApp, image = sampleImage) {
  backend.handleAction('createAttachmentUpload', () => uploadTarget);
  device.imagePicker.pickImage.mockResolvedValue(image);
  await pressControl('Attach');
  await pressControl('Choose a photo');
}

it('shows the reply in the thread before the server responds', async () => {
  const { backend } = await openConversation(ASSIGNED_TO_STAFF);
  backend.handleAction('sendReply', () => new Promise(() => {}));
  await sendText('Hello Hannah');
  expect(screen.getByText('Hello Hannah')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('keeps text that is typed while a reply is in flight', async () => {
  const { backend } = await openConversation(ASSIGNED_TO_STAFF);
  let resolveSend = () => {};
  backend.handleAction('sendReply', () => new Promise(resolve => (resolveSend = resolve)));
  await sendText('First');
  await enterText('Message', 'Second');
  await applyChange(resolveSend);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Second');
});

it('keeps the draft when the server rejects it with reply_window_closed', async () => {
  const { backend } = await openConversation(ASSIGNED_TO_STAFF);
  backend.rejectAction('sendReply', { code: 'reply_window_closed' });
  await sendText('Sorry for the wait');
  await screen.findByText(/over 24 hours/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Sorry for the wait');
});

it('reuses the message id when an unchanged draft is sent again', async () => {
  const { backend } = await openConversation(ASSIGNED_TO_STAFF);
  backend.rejectAction('sendReply', { code: 'unavailable' });
  await sendText('Hello');
  await pressControl('Send');
  const [first, second] = backend.getActionInputs('sendReply');
  expect(second).toEqual(first);
});

it('uses a new message id after the draft is edited', async () => {
  const { backend } = await openConversation(ASSIGNED_TO_STAFF);
  backend.rejectAction('sendReply', { code: 'unavailable' });
  await sendText('Hello');
  await sendText('Hello again');
  const messageIds = backend.getActionInputs('sendReply').map(input => input.messageId);
  expect(new Set(messageIds).size).toBe(2);
});

it('restores a draft after a restart', async () => {
  const app = await openConversation(ASSIGNED_TO_STAFF);
  await enterText('Message', 'Half a sentence');
  await app.launchApp();
  await pressControl(/Hannah Webb/);
  expect(await screen.findByDisplayValue('Half a sentence')).toBeOnTheScreen();
});

it('disables Send offline', async () => {
  const app = await openConversation(ASSIGNED_TO_STAFF);
  await enterText('Message', 'Hello');
  await app.setOnline(false);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

describe('after the reply window has closed', () => {
  beforeEach(() =>
    openConversation({ ...ASSIGNED_TO_STAFF, lastCustomerMessageAt: Date.now() - DAY_MS }),
  );

  it('explains the 24-hour limit', async () => {
    expect(await screen.findByText(/only allows replies within 24 hours/)).toBeOnTheScreen();
  });

  it('disables Send', async () => {
    await enterText('Message', 'Hello');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

it('inserts the saved reply that matches a search', async () => {
  const { backend } = await openConversation(ASSIGNED_TO_STAFF);
  const faqs = [
    { id: 'hours', question: 'When are you open?', answer: 'From 8 to 5.' },
    { id: 'dogs', question: 'Are dogs allowed?', answer: 'Dogs are welcome.' },
  ];
  await applyChange(() => backend.putDocuments(getFaqsPath(business.id), ...faqs));
  await pressControl('Saved replies');
  await enterText('Search saved replies', 'dog');
  await pressControl(/\?/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Dogs are welcome.');
});

it('sends a reply with its uploaded photo', async () => {
  const app = await openConversation(ASSIGNED_TO_STAFF);
  await attachPhoto(app);
  await pressControl('Send');
  expect(app.device.files.uploadFile).toHaveBeenCalledWith(expect.any(String), uploadTarget);
  expect(app.backend.getActionInputs('sendReply')).toMatchObject([{ hasAttachment: true }]);
});

it('keeps the photo in the draft when its upload fails', async () => {
  const app = await openConversation(ASSIGNED_TO_STAFF);
  app.device.files.uploadFile.mockRejectedValue(new FileTransferError('failed', 'HTTP 503'));
  await attachPhoto(app);
  await pressControl('Send');
  await screen.findByText(/upload didn't finish/);
  expect(screen.getByText('Photo attached')).toBeOnTheScreen();
});

it('names the limit for a photo over 10 MB', async () => {
  await attachPhoto(await openConversation(ASSIGNED_TO_STAFF), {
    ...sampleImage,
    byteCount: 11_000_000,
  });
  expect(await screen.findByText('A photo can be up to 10 MB.')).toBeOnTheScreen();
});
