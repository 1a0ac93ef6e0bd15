import {
  createBookingFormSchema,
  createDefaultFields,
  toFormValues,
  type BookingFormValues,
} from '../../../src/view/screens/shop/bookings/bookingFormSchema';

const now = { date: '2026-03-10', time: '14:20' };
const pastStart = { date: '2026-03-09', time: '18:00' };
const validValues = { ...toFormValues(createDefaultFields(now.date, now)), customerName: 'Sam' };

function listInvalidFields(values: Partial<BookingFormValues>, savedStart?: typeof now) {
  const result = createBookingFormSchema(() => now, savedStart).safeParse({
    ...validValues,
    ...values,
  });
  return result.error?.issues.map(({ path }) => path[0]) ?? [];
}

it.each<Partial<BookingFormValues>>([
  { durationMin: '15' },
  { durationMin: ' 480 ' },
  { partySize: '01' },
  { partySize: '50' },
  { time: now.time },
])('accepts %j', values => {
  expect(listInvalidFields(values)).toEqual([]);
});

it.each<Partial<BookingFormValues>>([
  { durationMin: '14' },
  { durationMin: '481' },
  { durationMin: '1,5' },
  { durationMin: '' },
  { partySize: '0' },
  { partySize: '51' },
  { partySize: '1e1' },
  { customerName: '  ' },
  { date: '2026-03-09' },
  { time: '14:19' },
])('reports %j beside its field', values => {
  expect(listInvalidFields(values)).toEqual(Object.keys(values));
});

it('reports a past start together with another error', () => {
  expect(listInvalidFields({ ...pastStart, partySize: '' })).toEqual(['partySize', 'date']);
});

it('accepts a past start that is unchanged', () => {
  expect(listInvalidFields(pastStart, pastStart)).toEqual([]);
});

it.each([
  ['08:10', '12:00'],
  ['12:00', '13:00'],
  ['23:10', '23:59'],
])('at %s, a new booking for today starts at %s', (time, expectedTime) => {
  expect(createDefaultFields(now.date, { ...now, time }).time).toBe(expectedTime);
});
