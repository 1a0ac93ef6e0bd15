import { screen } from '@testing-library/react-native';
import type { User } from '../../../contracts/account/models';
import { getNoticesPath, type Notice } from '../../../contracts/notices/models';
import { business, colleague, manager, staff } from '../../support/app/members';
import { applyChange, createTestApp, enterText, pressControl } from '../../support/app/testApp';

const NOTICE: Notice = {
  id: 'card-reader',
  authorId: manager.id,
  title: 'Card reader 2 is out of order',
  body: 'Use till 1.',
  state: 'active',
  recipientIds: [staff.id, colleague.id],
  ackUserIds: [colleague.id],
  createdAt: Date.now(),
  finishedAt: null,
};

async function openTeam(user: User, notices = [NOTICE]) {
  const app = createTestApp();
  app.backend.putDocuments(getNoticesPath(business.id), ...notices);
  await app.launchAppAs(user);
  await pressControl(/^Team/, 'tab');
  return app;
}

async function openFilledForm() {
  const app = await openTeam(manager, []);
  await pressControl('New notice');
  await enterText('Title', ' Fridge ');
  await enterText('Details', 'Keep it shut.');
  return app;
}

it('shows the acknowledgement count', async () => {
  await openTeam(staff);
  expect(await screen.findByText('1/2 got it')).toBeOnTheScreen();
});

it('counts an unacknowledged notice on the Team tab', async () => {
  await openTeam(staff);
  expect(await screen.findByRole('tab', { name: /^Team.*1/ })).toBeOnTheScreen();
});

it('prefers a notice that awaits the user to a newer one', async () => {
  const newer = { ...NOTICE, id: 'newer', ackUserIds: [staff.id], createdAt: Date.now() + 1 };
  const app = await openTeam(staff, [NOTICE, newer]);
  await pressControl('Got it');
  expect(app.backend.getActionInputs('acknowledgeNotice')).toEqual([{ noticeId: NOTICE.id }]);
});

it('offers no Got it to a recipient who has acknowledged', async () => {
  await openTeam(colleague);
  await screen.findByText(NOTICE.title);
  expect(screen.queryByRole('button', { name: 'Got it' })).toBeNull();
});

it('offers staff no New notice', async () => {
  await openTeam(staff, []);
  await screen.findByText('No notices right now');
  expect(screen.queryByRole('button', { name: 'New notice' })).toBeNull();
});

it('shows a manager who is outstanding', async () => {
  await openTeam(manager, [{ ...NOTICE, recipientIds: [staff.id], ackUserIds: [] }]);
  await pressControl(/Card reader/);
  expect(await screen.findByRole('heading', { name: 'Waiting for · 1' })).toBeOnTheScreen();
  expect(screen.getByText(staff.displayName)).toBeOnTheScreen();
});

it('withdraws a notice after a confirmation', async () => {
  const app = await openTeam(manager);
  await pressControl(/Card reader/);
  await pressControl('Withdraw');
  await pressControl('Yes, withdraw');
  expect(app.backend.getActionInputs('withdrawNotice')).toEqual([{ noticeId: NOTICE.id }]);
});

it('keeps a finished notice readable in the history', async () => {
  await openTeam(staff, [{ ...NOTICE, state: 'withdrawn' }]);
  await pressControl('See all');
  await pressControl('History', 'radio');
  expect(await screen.findByText(NOTICE.body)).toBeOnTheScreen();
});

it('names the limit as soon as a title exceeds it', async () => {
  await openFilledForm();
  await enterText('Title', 't'.repeat(81));
  expect(await screen.findByText('A title can have up to 80 characters.')).toBeOnTheScreen();
});

it('repeats the same request when a failed post is retried', async () => {
  const app = await openFilledForm();
  app.backend.rejectAction('createNotice', { code: 'unavailable' });
  await pressControl('Post notice');
  await pressControl('Post notice');
  const [first, second] = app.backend.getActionInputs('createNotice');
  expect(second).toEqual({ noticeId: first?.noticeId, title: 'Fridge', body: 'Keep it shut.' });
});

it('asks before it discards an edited form', async () => {
  await openFilledForm();
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('says in the form that the shop has no staff', async () => {
  const app = await openFilledForm();
  await applyChange(() =>
    [staff, colleague].forEach(({ id }) => app.backend.removeDocument(`users/${id}`)),
  );
  expect(await screen.findByText(/this shop has none yet/)).toBeOnTheScreen();
});
