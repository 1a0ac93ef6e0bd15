import { AppError } from '../../../contracts/errors';
import { toHttpsError } from '../../../functions/src/actions/toHttpsError';

jest.mock('firebase-functions/logger');

it('passes the details of an expected refusal to the phone', () => {
  const details = { code: 'conversation_taken', assigneeName: 'Sam' } as const;

  expect(toHttpsError(new AppError(details))).toMatchObject({
    code: 'failed-precondition',
    details,
  });
});

it('hides the message of an unexpected error', () => {
  expect(toHttpsError(new Error('S3 GET failed')).toJSON()).toEqual({
    status: 'INTERNAL',
    message: 'Internal error',
    details: { code: 'internal' },
  });
});
