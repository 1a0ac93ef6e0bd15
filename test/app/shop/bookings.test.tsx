import { screen, within } from '@testing-library/react-native';
import { getBookingsPath, type Booking } from '../../../contracts/shop/bookings';
import { addDays } from '../../../contracts/wallClock';
import { business, owner } from '../../support/app/members';
import { createShopApp, getBusinessToday, openShopSection } from '../../support/app/shop';
import { applyChange, enterText, pressControl } from '../../support/app/testApp';

const BOOKINGS_PATH = getBookingsPath(business.id);
const today = getBusinessToday();

const booking: Booking = {
  id: 'sam',
  customerName: 'Sam Patel',
  date: today,
  time: '12:00',
  startAt: Date.parse(`${today}T12:00Z`),
  durationMin: 60,
  partySize: 4,
  notes: '',
  state: 'confirmed',
  version: 1,
  updatedBy: null,
};
const newerBooking = { ...booking, partySize: 6, version: 2, updatedBy: owner.id };

async function openBooking() {
  const app = createShopApp();
  app.backend.putDocuments(BOOKINGS_PATH, booking);
  await openShopSection(app, /Bookings/);
  await pressControl(/Sam Patel/);
  return app;
}

async function saveOverNewerEdit() {
  const app = await openBooking();
  app.backend.rejectAction('saveBooking', { code: 'booking_changed', booking: newerBooking });
  await enterText('Notes', 'High chair');
  await pressControl('Save booking');
  return app;
}

it('shows today as the second day of the week strip', async () => {
  await openShopSection(createShopApp(), /Bookings/);
  const days = within(screen.getByLabelText('Day')).getAllByRole('radio');
  expect(days.indexOf(screen.getByRole('radio', { name: /^Today, / })) % 7).toBe(1);
});

it('rejects a start date of yesterday', async () => {
  const { backend } = await openBooking();
  await pressControl(/^Date/);
  await enterText('Date picker', addDays(today, -1));
  await pressControl('Save booking');
  expect(await screen.findByText("The start time can't be in the past.")).toBeOnTheScreen();
  expect(backend.getActionInputs('saveBooking')).toEqual([]);
});

it('shows the clashing booking', async () => {
  const { backend } = await openBooking();
  const bookings = [{ ...booking, id: 'lucy', customerName: 'Lucy Chen' }];
  backend.rejectAction('saveBooking', { code: 'booking_clash', bookings });
  await enterText('Duration', '90');
  await pressControl('Save booking');
  expect(await screen.findByText('Lucy Chen')).toBeOnTheScreen();
});

it('shows the newer edit that refused a save', async () => {
  await saveOverNewerEdit();
  expect(await screen.findByText(/Maya Adams changed it first/)).toBeOnTheScreen();
  expect(screen.getByText(/60 min · 6 people/)).toBeOnTheScreen();
});

it('saves the edited fields on top of the newer edit after a review', async () => {
  const { backend } = await saveOverNewerEdit();
  await pressControl('Review my changes');
  await pressControl('Save booking');
  expect(backend.getActionInputs('saveBooking')[1]).toMatchObject({
    version: 2,
    partySize: 6,
    notes: 'High chair',
  });
});

it('shows only the newer edit after a discard', async () => {
  await saveOverNewerEdit();
  await pressControl('Discard my changes');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Party size')).toHaveDisplayValue('6');
});

it("shows a colleague's edit while the form is unchanged", async () => {
  const { backend } = await openBooking();
  await applyChange(() => backend.putDocuments(BOOKINGS_PATH, newerBooking));
  expect(screen.getByLabelText('Party size')).toHaveDisplayValue('6');
});

it("keeps the version that the user saw when a colleague's edit arrives while the form has changes", async () => {
  const { backend } = await openBooking();
  await enterText('Notes', 'High chair');
  await applyChange(() => backend.putDocuments(BOOKINGS_PATH, newerBooking));
  await pressControl('Save booking');
  expect(backend.getActionInputs('saveBooking')).toMatchObject([{ version: 1, partySize: 4 }]);
});

it('keeps the typed text when a save is refused offline', async () => {
  const app = await openBooking();
  await enterText('Notes', 'High chair');
  await app.setOnline(false);
  await pressControl('Save booking');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('High chair');
});

it('asks before it leaves an edited form', async () => {
  await openBooking();
  await enterText('Notes', 'High chair');
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('cancels only after a confirmation', async () => {
  const { backend } = await openBooking();
  await pressControl('Cancel booking');
  expect(backend.getActionInputs('cancelBooking')).toEqual([]);
  await pressControl('Yes, cancel it');
  expect(backend.getActionInputs('cancelBooking')).toEqual([{ bookingId: 'sam', version: 1 }]);
});
