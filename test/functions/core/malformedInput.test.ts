import { MAX_PHOTO_BYTES } from '../../../contracts/media';
import { listRequests } from '../../support/backend/everyRequest';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

/** Longer than the limit of every string field but an inline photo, and of every array. */
const OVERSIZED_LENGTH = 50_000;

interface InvalidInput {
  /** The field that is invalid, or an empty string for the whole input. */
  path: string;
  input: unknown;
}

/** Returns values of another type than `value`, and one of its type that is too large. */
function listInvalidValues(value: unknown, path: string): unknown[] {
  if (Array.isArray(value)) {
    return [null, 'text', Array(OVERSIZED_LENGTH).fill(0)];
  }
  switch (typeof value) {
    case 'object':
      return [null, 'text', []];
    case 'string':
      return [{}, '1'.repeat(path === 'imageBase64' ? 2 * MAX_PHOTO_BYTES : OVERSIZED_LENGTH)];
    default:
      return [{}, Number.MAX_VALUE];
  }
}

/** Returns copies of `value` in each of which one field, at any depth, is invalid. */
function listInvalidInputs(value: unknown, path = ''): InvalidInput[] {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  const nestedInputs = children.flatMap(([key, child]) =>
    listInvalidInputs(child, path ? `${path}.${key}` : key).map(nested => ({
      path: nested.path,
      input: Object.assign(structuredClone(value) as object, { [key]: nested.input }),
    })),
  );
  return [...listInvalidValues(value, path).map(input => ({ path, input })), ...nestedInputs];
}

let shop: TestShop;
let dataBefore: unknown;

beforeAll(async () => {
  shop = await createTestShop();
  dataBefore = await shop.readStoredData();
});

it.each(listRequests())('$name names each malformed or oversized field', async request => {
  for (const { path, input } of listInvalidInputs(request.input)) {
    expect(await request.send(shop, input)).toMatchObject({
      error: {
        code: 'invalid_input',
        issues: expect.arrayContaining([{ path, message: expect.stringMatching(/^.{1,200}$/) }]),
      },
    });
  }
});

it('writes nothing for any of those inputs', async () => {
  expect(await shop.readStoredData()).toEqual(dataBefore);
});
