import { screen, waitFor } from '@testing-library/react-native';
import {
  APPROVAL_LIFETIME_MS,
  getTillApprovalsPath,
  type TillApproval,
} from '../../../contracts/shop/approvals';
import { business, manager, owner, staff } from '../../support/app/members';
import { createShopApp, openShopSection } from '../../support/app/shop';
import { applyChange, pressControl } from '../../support/app/testApp';

const APPROVALS_PATH = getTillApprovalsPath(business.id);
const demotedManager = { ...manager, role: 'staff' };

function createApproval(fields: Partial<TillApproval> = {}): TillApproval {
  return {
    id: 'refund-1',
    type: 'refund',
    amountMinor: 1200,
    currency: 'GBP',
    tillId: 'till-1',
    tillName: 'Front counter',
    requestedBy: staff.id,
    reason: 'Wrong cake',
    state: 'pending',
    createdAt: Date.now(),
    expiresAt: Date.now() + APPROVAL_LIFETIME_MS,
    decidedBy: null,
    decidedAt: null,
    ...fields,
  };
}

async function openList(approval = createApproval()) {
  const app = createShopApp();
  app.backend.putDocuments(APPROVALS_PATH, approval);
  await openShopSection(app, /Approvals/);
  return app;
}

async function openRequest() {
  const app = await openList();
  await pressControl(/Refund · £12.00/);
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('counts a pending request on the tab', async () => {
  await openList();
  expect(screen.getByRole('tab', { name: /Shop.*1/ })).toBeOnTheScreen();
});

it('names who decided a request', async () => {
  await openList(createApproval({ state: 'denied', decidedBy: owner.id, decidedAt: Date.now() }));
  expect(await screen.findByText('Denied by Maya')).toBeOnTheScreen();
});

it('marks a request that its requester decided', async () => {
  await openList(createApproval({ state: 'approved', requestedBy: owner.id, decidedBy: owner.id }));
  expect(await screen.findByText('Own request')).toBeOnTheScreen();
});

it.each([
  ['Approve', 'approved'],
  ['Deny', 'denied'],
])('sends %s after the prompt succeeds', async (buttonName, decision) => {
  const { backend } = await openRequest();
  await pressControl(buttonName);
  expect(backend.getActionInputs('decideTillApproval')).toEqual([
    { approvalId: 'refund-1', decision },
  ]);
});

it.each([
  ['Approve', 'cancelled', /You'll confirm with/],
  ['Approve', 'failed', /couldn't confirm it's you/],
  ['Approve', 'unavailable', /Set up a fingerprint/],
  ['Deny', 'failed', /couldn't confirm it's you/],
] as const)(
  'sends nothing for %s when the prompt result is %s',
  async (buttonName, result, expectedText) => {
    const { backend, device } = await openRequest();
    device.biometrics.verifyUser.mockResolvedValue(result);
    await pressControl(buttonName);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(backend.getActionInputs('decideTillApproval')).toEqual([]);
  },
);

it('says "No longer pending" when the request expires during the prompt', async () => {
  const { backend, device } = await openRequest();
  device.biometrics.verifyUser.mockImplementation(async () => {
    jest.spyOn(backend, 'getServerTimeMs').mockReturnValue(Date.now() + APPROVAL_LIFETIME_MS);
    return 'verified';
  });
  await pressControl('Approve');
  expect(await screen.findByText('No longer pending')).toBeOnTheScreen();
  expect(backend.getActionInputs('decideTillApproval')).toEqual([]);
});

it('says "No longer pending" when the server refuses the decision', async () => {
  const { backend } = await openRequest();
  backend.rejectAction('decideTillApproval', { code: 'approval_not_pending' });
  await pressControl('Approve');
  expect(await screen.findByText('No longer pending')).toBeOnTheScreen();
});

it("replaces the buttons when a colleague's decision arrives", async () => {
  const { backend } = await openRequest();
  const decided = createApproval({ state: 'denied', decidedBy: owner.id, decidedAt: Date.now() });
  await applyChange(() => backend.putDocuments(APPROVALS_PATH, decided));
  expect(await screen.findByText('No longer pending')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('refuses an offline decision without a biometric prompt', async () => {
  const app = await openList();
  await app.setOnline(false);
  await pressControl(/Refund · £12.00/);
  await pressControl('Approve');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(app.device.biometrics.verifyUser).not.toHaveBeenCalled();
});

it('removes the Shop tab when the user is demoted', async () => {
  const { backend } = await openList();
  await applyChange(() => backend.putDocuments('users', demotedManager));
  await waitFor(() => expect(screen.queryByRole('tab', { name: /Shop/ })).toBeNull());
});

it('closes the request when the user is demoted', async () => {
  const { backend } = await openRequest();
  await applyChange(() => backend.putDocuments('users', demotedManager));
  await waitFor(() => expect(screen.queryByText('Till request')).toBeNull());
});
