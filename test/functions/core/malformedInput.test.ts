import { actionsByCallable, type ActionName } from '../../../contracts/actions';
import { platformRoutes } from '../../../functions/src/platform/platformRoutes';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

const actions = Object.values(actionsByCallable).flatMap(
  table => Object.keys(table) as ActionName[],
);
const routeTypes = Object.keys(platformRoutes) as (keyof typeof platformRoutes)[];

/** Answers every field that a schema asks for with `value`. */
function fillFields(value: unknown): object {
  return new Proxy(
    {},
    {
      get: (_target, key) => (typeof key === 'string' && key !== 'then' ? value : undefined),
      has: () => true,
    },
  );
}

const refusal = {
  code: 'invalid_input',
  issues: expect.arrayContaining([expect.objectContaining({ message: expect.any(String) })]),
};

let shop: TestShop;

beforeAll(async () => {
  shop = await createTestShop();
});

describe.each([
  ['null', null],
  ['an array', []],
  ['a string', 'text'],
])('an input that is %s', (_description, input) => {
  it('is refused by every action, which writes nothing', () =>
    shop.expectNoWrites(async () => {
      for (const action of actions) {
        await expect(shop.callAction(shop.owner, action, input as never)).rejects.toMatchObject({
          details: refusal,
        });
      }
    }));

  it('is refused by every route, which writes nothing', () =>
    shop.expectNoWrites(async () => {
      for (const type of routeTypes) {
        expect(await shop.callPlatform(type, input as never)).toMatchObject({
          status: 400,
          body: { error: refusal },
        });
      }
    }));
});

it.each([
  ['an object', { path: '../users' }],
  ['a 1 MB string', '.'.repeat(1_000_000)],
])('refuses every action whose fields each hold %s, and writes nothing', (_description, value) =>
  shop.expectNoWrites(async () => {
    for (const action of actions.filter(name => name !== 'clearAssistantChat')) {
      await expect(
        shop.callAction(shop.owner, action, fillFields(value) as never),
      ).rejects.toMatchObject({ details: refusal });
    }
  }),
);
