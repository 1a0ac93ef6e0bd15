import type { ActionInput } from '../../../contracts/actions';
import { getBookings } from '../../../functions/src/shop/bookings/changeBooking';
import { expectRefusal } from '../../support/backend/expectRefusal';
import {
  BUSINESS_FIELDS,
  createTestShop,
  type RouteInput,
  type TestShop,
} from '../../support/backend/testShop';

const FIELDS = {
  bookingId: 'sam',
  version: 0,
  customerName: 'Sam Patel',
  durationMin: 60,
  partySize: 4,
};
const OTHER = { bookingId: 'lucy', customerName: 'Lucy Chen' };

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

function saveBooking(fields: Partial<ActionInput<'saveBooking'>> = {}) {
  return shop.callAction(shop.manager, 'saveBooking', {
    ...FIELDS,
    date: '2026-03-11',
    time: '12:00',
    ...fields,
  });
}

function cancelBooking(version = 1) {
  return shop.callAction(shop.owner, 'cancelBooking', { bookingId: 'sam', version });
}

function upsertBooking(fields: Partial<RouteInput<'booking.upsert'>> = {}) {
  return shop.callPlatform('booking.upsert', {
    ...FIELDS,
    startAt: '2026-03-11T12:00:00Z',
    ...fields,
  });
}

async function readBooking() {
  const booking = (await getBookings(shop.context).doc('sam').get()).data();
  return { ...booking, startAt: booking?.startAt.toDate().toISOString() };
}

async function listEvents() {
  await shop.runDueJobs();
  return shop.platformGateway.sentEvents.filter(({ type }) => type === 'booking.changed');
}

describe('the start', () => {
  it("is read on the business's clock", async () => {
    await saveBooking({ date: '2026-07-01', time: '00:30' });
    expect(await readBooking()).toMatchObject({ startAt: '2026-06-30T23:30:00.000Z' });
  });

  it('is refused in the past', () =>
    expectRefusal(saveBooking({ date: '2026-03-10', time: '11:59' }), { code: 'booking_in_past' }));

  it('may be the current minute', async () => {
    shop.clock.advanceTime(59_000);
    await saveBooking({ date: '2026-03-10', time: '12:00' });
    expect(await readBooking()).toMatchObject({ version: 1 });
  });

  it('may stay in the past while the notes change', async () => {
    await saveBooking();
    shop.clock.setTimeMs(Date.parse('2026-03-12T00:00:00Z'));
    await saveBooking({ version: 1, notes: 'Left a scarf' });
    expect(await readBooking()).toMatchObject({ notes: 'Left a scarf' });
  });

  it('is refused in a skipped hour', () =>
    expectRefusal(saveBooking({ date: '2026-03-29', time: '01:30' }), {
      code: 'booking_time_skipped',
    }));

  it.each([
    ['2026-10-25T00:00:00Z', '2026-10-25T00:30:00.000Z'],
    ['2026-10-25T01:00:00Z', '2026-10-25T01:30:00.000Z'],
  ])('in a repeated hour is the first occurrence after %s', async (now, startAt) => {
    shop.clock.setTimeMs(Date.parse(now));
    await saveBooking({ date: '2026-10-25', time: '01:30' });
    expect(await readBooking()).toMatchObject({ startAt });
  });
});

it.each([
  { durationMin: 14 },
  { durationMin: 481 },
  { partySize: 0 },
  { partySize: 51 },
  { date: '2026-02-30' },
  { time: '24:00' },
])('refuses %j', fields => expectRefusal(saveBooking(fields), { code: 'invalid_input' }));

describe('capacity', () => {
  it('refuses an overlap with the clashing booking in the error', async () => {
    await saveBooking();
    await expect(saveBooking({ ...OTHER, time: '12:59' })).rejects.toMatchObject({
      details: { code: 'booking_clash', bookings: [{ customerName: 'Sam Patel', time: '12:00' }] },
    });
  });

  it('counts a booking from the previous day', async () => {
    await saveBooking({ time: '23:00', durationMin: 480 });
    await expectRefusal(saveBooking({ ...OTHER, date: '2026-03-12', time: '06:59' }), {
      code: 'booking_clash',
    });
  });

  it('does not count a cancelled booking', async () => {
    await saveBooking();
    await cancelBooking();
    await expect(saveBooking(OTHER)).resolves.toBeUndefined();
  });

  it('does not count the booking that is being moved', async () => {
    await saveBooking();
    await saveBooking({ version: 1, time: '12:30' });
    expect(await readBooking()).toMatchObject({ time: '12:30' });
  });

  it('refuses a longer duration that reaches the next booking', async () => {
    await saveBooking();
    await saveBooking({ ...OTHER, time: '13:00' });
    await expectRefusal(saveBooking({ version: 1, durationMin: 61 }), { code: 'booking_clash' });
  });

  it('allows an edit of an overbooked time if the times are unchanged', async () => {
    await shop.callPlatformOrThrow('business.upsert', { ...BUSINESS_FIELDS, bookingCapacity: 2 });
    await saveBooking();
    await saveBooking(OTHER);
    await shop.callPlatformOrThrow('business.upsert', BUSINESS_FIELDS);
    await saveBooking({ version: 1, partySize: 5 });
    expect(await readBooking()).toMatchObject({ partySize: 5 });
  });

  it('gives the last table to one of two concurrent bookings', async () => {
    const results = await Promise.allSettled([saveBooking(), saveBooking(OTHER)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('versions', () => {
  it('refuses a save over a newer edit with that edit in the error', async () => {
    await saveBooking();
    await saveBooking({ version: 1, partySize: 6 });
    await expect(saveBooking({ version: 1, notes: 'Cake' })).rejects.toMatchObject({
      details: { code: 'booking_changed', booking: { partySize: 6, updatedBy: shop.manager.id } },
    });
  });

  it('refuses a cancellation over a newer edit', async () => {
    await saveBooking();
    await saveBooking({ version: 1, partySize: 6 });
    await expectRefusal(cancelBooking(1), { code: 'booking_changed' });
  });

  it('treats a repeated save as done', async () => {
    await saveBooking();
    await shop.expectNoWrites(() => saveBooking());
  });

  it('treats a repeated cancellation as done', async () => {
    await saveBooking();
    await cancelBooking();
    await shop.expectNoWrites(() => cancelBooking());
  });

  it('refuses an edit of a cancelled booking', async () => {
    await saveBooking();
    await cancelBooking();
    await expectRefusal(saveBooking({ version: 2 }), { code: 'booking_cancelled' });
  });
});

describe('the platform', () => {
  it('is told of each change by a member', async () => {
    await saveBooking();
    await cancelBooking();
    expect(await listEvents()).toMatchObject([
      { data: { version: 1, state: 'confirmed', startAt: '2026-03-11T12:00:00.000Z' } },
      { data: { version: 2, state: 'cancelled', updatedBy: shop.owner.id } },
    ]);
  });

  it('is not told of its own change', async () => {
    await upsertBooking();
    expect(await listEvents()).toEqual([]);
  });

  it('receives the new version', async () => {
    expect(await upsertBooking()).toEqual({ status: 200, body: { version: 1 } });
  });

  it("books on the business's day", async () => {
    await upsertBooking({ startAt: '2026-06-30T23:30:00Z' });
    expect(await readBooking()).toMatchObject({ date: '2026-07-01', time: '00:30' });
  });

  it("cannot overwrite a member's edit", async () => {
    await upsertBooking();
    await saveBooking({ version: 1, partySize: 6 });
    expect(await upsertBooking({ version: 1, notes: 'Cake' })).toMatchObject({
      status: 409,
      body: { error: { code: 'booking_changed' } },
    });
  });
});
