import { derivedIdSchema, idSchema } from '../../../contracts/ids';

it.each(['', 'a/b', '..', '__id__', 'a.b', 'a\n', 'a'.repeat(129)])('idSchema refuses %j', id => {
  expect(idSchema.safeParse(id).success).toBe(false);
});

it('derivedIdSchema accepts an id with an appended part', () => {
  expect(derivedIdSchema.safeParse('message-1.reply').success).toBe(true);
});

it.each(['a/b', '..'])('derivedIdSchema refuses %j', id => {
  expect(derivedIdSchema.safeParse(id).success).toBe(false);
});
