import { displayNameSchema, emailSchema } from '../../../contracts/account/models';

it('accepts an e-mail with capitals and a trailing space', () => {
  expect(emailSchema.parse('Sam@Example.com ')).toBe('sam@example.com');
});

it.each([
  [' ', 'Enter your e-mail address.'],
  ['sam@example', 'Enter an e-mail address like name@example.com.'],
])('explains why "%s" is not an e-mail', (email, message) => {
  expect(emailSchema.safeParse(email).error?.issues).toMatchObject([{ message }]);
});

it('names the length limit of a display name', () => {
  expect(displayNameSchema.safeParse('a'.repeat(81)).error?.issues).toMatchObject([
    { message: 'A name can have up to 80 characters.' },
  ]);
});
