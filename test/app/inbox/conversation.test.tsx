import { screen } from '@testing-library/react-native';
import { listAnnouncements } from '../../support/app/announcements';
import {
  ASSIGNED_TO_STAFF,
  CONVERSATIONS_PATH,
  createConversation,
  createMessage,
  MESSAGES_PATH,
  openConversation,
} from '../../support/app/inbox';
import { colleague, manager, staff } from '../../support/app/members';
import { applyChange, pressControl } from '../../support/app/testApp';

const conversationInput = { conversationId: 'hannah' };
const assignedToColleague = { status: 'staff', assigneeId: colleague.id } as const;

it('marks an AI reply', async () => {
  const { backend } = await openConversation();
  await applyChange(() => backend.putDocuments(MESSAGES_PATH, createMessage({ sender: 'ai' })));
  expect(await screen.findByText('AI')).toBeOnTheScreen();
});

it('takes over with one tap', async () => {
  const { backend } = await openConversation();
  await pressControl('Take over');
  expect(backend.getActionInputs('takeOverConversation')).toEqual([conversationInput]);
});

it('names the assignee when a take-over is refused', async () => {
  const { backend } = await openConversation(assignedToColleague);
  backend.rejectAction('takeOverConversation', {
    code: 'conversation_taken',
    assigneeName: 'Priya Shah',
  });
  await pressControl('Take over');
  expect(await screen.findByText('Taken by Priya Shah')).toBeOnTheScreen();
});

it("updates the open thread after a colleague's take-over", async () => {
  const { backend } = await openConversation();
  await applyChange(() =>
    backend.putDocuments(CONVERSATIONS_PATH, createConversation(assignedToColleague)),
  );
  expect(await screen.findByText('With Priya Shah')).toBeOnTheScreen();
});

it('does not send an offline take-over after reconnecting', async () => {
  const app = await openConversation();
  await app.setOnline(false);
  await pressControl('Take over');
  await screen.findByText("You're offline");
  await app.setOnline(true);
  expect(app.backend.getActionInputs('takeOverConversation')).toEqual([]);
});

it('hands back to the AI', async () => {
  const { backend } = await openConversation(ASSIGNED_TO_STAFF);
  await pressControl('Hand back to AI');
  expect(backend.getActionInputs('handBackConversation')).toEqual([conversationInput]);
});

it.each([
  ['the assignee', ASSIGNED_TO_STAFF, staff],
  ['a manager who is not the assignee', assignedToColleague, manager],
  ['staff while it is unassigned', { status: 'ai' }, staff],
] as const)('closes with one tap by %s', async (_description, fields, user) => {
  const { backend } = await openConversation(fields, user);
  await pressControl('Close');
  expect(backend.getActionInputs('closeConversation')).toEqual([conversationInput]);
});

it("lets a manager hand back a colleague's conversation", async () => {
  const { backend } = await openConversation(assignedToColleague, manager);
  await pressControl('More actions');
  await pressControl('Hand back to AI');
  expect(backend.getActionInputs('handBackConversation')).toEqual([conversationInput]);
});

it("lets a manager transfer a colleague's conversation to themselves", async () => {
  const { backend } = await openConversation(assignedToColleague, manager);
  await pressControl('More actions');
  await pressControl('Transfer to me');
  expect(backend.getActionInputs('transferConversation')).toEqual([
    { ...conversationInput, assigneeId: manager.id },
  ]);
});

it('lists colleagues on duty first for a transfer', async () => {
  const { backend } = await openConversation(ASSIGNED_TO_STAFF);
  const onDutyColleague = { ...colleague, onDuty: true };
  await applyChange(() => backend.putDocuments('users', onDutyColleague));
  await pressControl('More actions');
  await pressControl('Transfer to a colleague');
  const names = screen.getAllByText(/^(Dan Cole|Priya Shah)$/).map(text => text.props.children);
  expect(names).toEqual(['Priya Shah', 'Dan Cole']);
});

it("lets a manager transfer a colleague's conversation", async () => {
  const { backend } = await openConversation(assignedToColleague, manager);
  await pressControl('More actions');
  await pressControl('Transfer to a colleague');
  await pressControl(/Ben Okafor/);
  expect(backend.getActionInputs('transferConversation')).toEqual([
    { ...conversationInput, assigneeId: staff.id },
  ]);
});

it("offers staff no Close on a colleague's conversation", async () => {
  await openConversation(assignedToColleague);
  await screen.findByText('With Priya Shah');
  expect(screen.queryByRole('button', { name: /Close|More actions/ })).toBeNull();
});

it('closes a needs_person conversation only after a confirmation', async () => {
  const { backend } = await openConversation();
  await pressControl('Close');
  expect(backend.getActionInputs('closeConversation')).toEqual([]);
  await pressControl('Close conversation');
  expect(backend.getActionInputs('closeConversation')).toEqual([conversationInput]);
});

it('marks an unread conversation read when it opens', async () => {
  const { backend } = await openConversation({ unreadCount: 2 });
  await screen.findByRole('button', { name: 'Take over' });
  expect(backend.getActionInputs('markConversationRead')).toEqual([conversationInput]);
});

it('retries a failed delivery with the same message id', async () => {
  const { backend } = await openConversation(ASSIGNED_TO_STAFF);
  const message = createMessage({ sender: 'staff', staffId: staff.id, deliveryState: 'failed' });
  await applyChange(() => backend.putDocuments(MESSAGES_PATH, message));
  await pressControl(/Retry/);
  expect(backend.getActionInputs('retryReplyDelivery')).toEqual([
    { ...conversationInput, messageId: message.id },
  ]);
});

it("announces a customer's new message to screen readers", async () => {
  const { backend } = await openConversation();
  await applyChange(() => backend.putDocuments(MESSAGES_PATH, createMessage()));
  expect(listAnnouncements()).toEqual(['Hannah Webb: Are you open?']);
});

it("does not announce the user's own message", async () => {
  const { backend } = await openConversation(ASSIGNED_TO_STAFF);
  await applyChange(() =>
    backend.putDocuments(MESSAGES_PATH, createMessage({ sender: 'staff', staffId: staff.id })),
  );
  expect(listAnnouncements()).toEqual([]);
});

it('announces the offline banner of the focused screen only', async () => {
  const app = await openConversation();
  await app.setOnline(false);
  expect(listAnnouncements()).toEqual([expect.stringContaining("You're offline.")]);
});
