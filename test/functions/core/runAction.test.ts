import { accountActions } from '../../../contracts/account/actions';
import { MANAGER_ROLES } from '../../../contracts/roles';
import type { ActionContract } from '../../../contracts/actionContract';
import { runAction } from '../../../functions/src/actions/runAction';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

const validRequest = { action: 'setOnDuty', input: { onDuty: true } };
let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

afterEach(() => jest.restoreAllMocks());

function callAccount(userId: string | undefined, request: unknown) {
  const caller = userId === undefined ? undefined : { userId, signedInAtMs: 0 };
  return runAction(shop.context, 'handleAccountAction', caller, request);
}

it('returns the server time', async () => {
  const response = await callAccount(shop.staff.id, validRequest);

  expect(response.serverTimeMs).toBe(shop.clock.getTimeMs());
});

it('refuses a caller who is signed out', async () => {
  await expectRefusal(callAccount(undefined, validRequest), { code: 'unauthenticated' });
});

it('refuses a caller with no membership', async () => {
  await expectRefusal(callAccount('no-membership', validRequest), { code: 'not_member' });
});

it('refuses a role that the contract does not list', async () => {
  const contract: ActionContract = accountActions.setOnDuty;
  jest.replaceProperty(contract, 'roles', MANAGER_ROLES);

  await expectRefusal(callAccount(shop.staff.id, validRequest), { code: 'forbidden' });
});

it.each(['unknownAction', 'constructor', 'sendReply'])(
  'refuses action "%s", which the callable does not serve',
  async action => {
    await expectRefusal(callAccount(shop.staff.id, { action, input: {} }), {
      code: 'invalid_input',
      issues: [{ path: 'action', message: `handleAccountAction has no action "${action}"` }],
    });
  },
);

it('names the invalid field of the input', async () => {
  await expectRefusal(callAccount(shop.staff.id, { ...validRequest, input: { onDuty: 'yes' } }), {
    code: 'invalid_input',
    issues: [{ path: 'onDuty', message: expect.stringContaining('boolean') }],
  });
});

it('ignores fields that the contract does not declare', async () => {
  await callAccount(shop.staff.id, validRequest);
  const input = { ...validRequest.input, role: 'owner' };

  await shop.expectNoWrites(() => callAccount(shop.staff.id, { ...validRequest, input }));
});
