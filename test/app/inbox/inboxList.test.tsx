import { screen, waitFor } from '@testing-library/react-native';
import { MAX_DISPLAYED_COUNT } from '../../../src/design-system';
import { PAGE_SIZE } from '../../../src/hooks/data/useLiveQuery';
import { ASSIGNED_TO_STAFF, CONVERSATIONS_PATH, createConversation } from '../../support/app/inbox';
import { staff } from '../../support/app/members';
import {
  applyChange,
  createTestApp,
  enterText,
  pressControl,
  type TestApp,
} from '../../support/app/testApp';

const waitingConversation = createConversation();
const assignedConversation = createConversation({
  id: 'zoe',
  customerName: 'Zoë Müller',
  customerHandle: 'zoe@example.com',
  ...ASSIGNED_TO_STAFF,
});

async function launchWithConversations(...conversations: { id: string }[]): Promise<TestApp> {
  const app = createTestApp();
  app.backend.putDocuments(CONVERSATIONS_PATH, ...conversations);
  await app.launchAppAs(staff);
  return app;
}

function getListedNames(): unknown[] {
  return screen.queryAllByText(/Hannah Webb|Zoë Müller/).map(text => text.props.children);
}

it('shows the empty state without conversations', async () => {
  await launchWithConversations();
  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

it('shows how long a customer has waited', async () => {
  await launchWithConversations(waitingConversation);
  expect(await screen.findByText('Needs person · 4 min')).toBeOnTheScreen();
});

it.each([
  [PAGE_SIZE + 1, '31'],
  [MAX_DISPLAYED_COUNT + 2, '99+'],
])('counts %d waiting customers as %s', async (count, expectedText) => {
  await launchWithConversations(
    ...Array.from({ length: count }, (_, index) => createConversation({ id: `waiting-${index}` })),
  );
  expect(await screen.findByText(`Needs person · ${expectedText}`)).toBeOnTheScreen();
});

it('does not shorten "Former colleague" to a first name', async () => {
  await launchWithConversations(createConversation({ lastMessageStaffId: 'erased' }));
  expect(await screen.findByText(/^Former colleague: /)).toBeOnTheScreen();
});

it.each([
  [/Needs person/, 'Hannah Webb'],
  [/Mine/, 'Zoë Müller'],
])('filters by %s', async (filter, expectedName) => {
  await launchWithConversations(waitingConversation, assignedConversation);
  await pressControl(filter, 'radio');
  await waitFor(() => expect(getListedNames()).toEqual([expectedName]));
});

it.each([
  ['muller zo', 'Zoë Müller'],
  ['ZOE@example', 'Zoë Müller'],
  ['07700 900123', 'Hannah Webb'],
])('finds a customer by "%s"', async (searchText, expectedName) => {
  await launchWithConversations(waitingConversation, assignedConversation);
  await enterText('Search customers', searchText);
  await waitFor(() => expect(getListedNames()).toEqual([expectedName]));
});

it('finds a customer beyond the first page of matches for the longest word', async () => {
  const sameNameConversations = Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
    createConversation({
      id: `hannah-jones-${index}`,
      customerName: 'Hannah Jones',
      lastMessageAt: Date.now(),
    }),
  );
  await launchWithConversations(waitingConversation, ...sameNameConversations);
  await enterText('Search customers', 'hannah w');
  expect(await screen.findByText('Hannah Webb')).toBeOnTheScreen();
});

it('warns at sign-out that the user has assigned conversations', async () => {
  await launchWithConversations(assignedConversation);
  await pressControl('Settings');
  await pressControl('Sign out');
  expect(await screen.findByText(/other staff can't answer/)).toBeOnTheScreen();
});

it('shows the mirrored list with a banner after an offline restart', async () => {
  const app = await launchWithConversations(waitingConversation);
  await screen.findByText('Hannah Webb');
  await app.setOnline(false);
  await app.launchApp();
  expect(await screen.findByText('Hannah Webb')).toBeOnTheScreen();
  expect(screen.getByText(/You're offline.*Last updated/)).toBeOnTheScreen();
});

it('resumes a failed listener when the app returns from the background', async () => {
  const { backend, device } = await launchWithConversations();
  await applyChange(() => device.appState.setForeground(false));
  await applyChange(() => backend.setListenerError(CONVERSATIONS_PATH, { code: 'unavailable' }));
  backend.setListenerError(CONVERSATIONS_PATH, undefined);
  backend.putDocuments(CONVERSATIONS_PATH, waitingConversation);
  await applyChange(() => device.appState.setForeground(true));
  expect(await screen.findByText('Hannah Webb')).toBeOnTheScreen();
});

it('loads the list on Retry after an error', async () => {
  const app = createTestApp();
  app.backend.setListenerError(CONVERSATIONS_PATH, { code: 'internal' });
  await app.launchAppAs(staff);
  await screen.findByText("Couldn't load this");
  app.backend.setListenerError(CONVERSATIONS_PATH, undefined);
  await pressControl('Retry');
  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

it('hides the list when the server denies access', async () => {
  const { backend } = await launchWithConversations(waitingConversation);
  await applyChange(() => backend.setListenerError(CONVERSATIONS_PATH, { code: 'forbidden' }));
  await screen.findByText('No access');
  expect(getListedNames()).toEqual([]);
});
