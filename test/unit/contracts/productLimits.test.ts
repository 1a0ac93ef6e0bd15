import { DELETION_GRACE_PERIOD_MS } from '../../../contracts/account/deletion';
import { RECONNECT_TIMEOUT_MS, RING_TIMEOUT_MS } from '../../../contracts/calls/models';
import { REPLY_WINDOW_MS } from '../../../contracts/inbox/replyWindow';
import { APPROVAL_LIFETIME_MS } from '../../../contracts/shop/approvals';
import {
  MAX_DURATION_MIN,
  MAX_PARTY_SIZE,
  MIN_DURATION_MIN,
} from '../../../contracts/shop/bookings';
import { MAX_FILE_BYTES, MAX_VOICE_NOTE_SEC } from '../../../contracts/team/models';

// The tests of each rule import its constant, so they pass with any value of it.
it.each([
  ['the reply window is 24 hours', REPLY_WINDOW_MS, 24 * 60 * 60 * 1000],
  ['a call rings for 30 seconds', RING_TIMEOUT_MS, 30 * 1000],
  ['a call reconnects for 20 seconds', RECONNECT_TIMEOUT_MS, 20 * 1000],
  ['a till approval expires after 5 minutes', APPROVAL_LIFETIME_MS, 5 * 60 * 1000],
  ['the deletion grace period is 14 days', DELETION_GRACE_PERIOD_MS, 14 * 24 * 60 * 60 * 1000],
  ['the shortest booking is 15 minutes', MIN_DURATION_MIN, 15],
  ['the longest booking is 480 minutes', MAX_DURATION_MIN, 480],
  ['the largest party is 50 people', MAX_PARTY_SIZE, 50],
  ['the largest file is 25 MB', MAX_FILE_BYTES, 25 * 1024 * 1024],
  ['the longest voice note is 5 minutes', MAX_VOICE_NOTE_SEC, 5 * 60],
])('%s', (_title, actual, expected) => {
  expect(actual).toBe(expected);
});
