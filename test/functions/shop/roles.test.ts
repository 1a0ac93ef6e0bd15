import { shopActions } from '../../../contracts/shop/actions';
import { runAction } from '../../../functions/src/actions/runAction';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;

beforeAll(async () => {
  shop = await createTestShop();
});

describe.each(Object.keys(shopActions))('%s', action => {
  const callWithoutInput = (userId: string) =>
    runAction(shop.context, 'handleShopAction', { userId, signedInAtMs: 0 }, { action, input: {} });

  it('rejects staff', () => expectRefusal(callWithoutInput(shop.staff.id), { code: 'forbidden' }));

  it.each(['manager', 'owner'] as const)('validates the input of the %s', role =>
    expectRefusal(callWithoutInput(shop[role].id), { code: 'invalid_input' }),
  );
});
