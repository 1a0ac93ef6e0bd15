import { getAssistantTasks } from '../../../functions/src/assistant/collections';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { createTestShop, type RouteInput, type TestShop } from '../../support/backend/testShop';

const taskId = 'task-1';
const CONTENT = { computerName: 'Laptop', description: 'Print the rota', action: 'Print rota.pdf' };

let shop: TestShop;
let taskKey: { memberId: string; taskId: string };

function proposeTask(fields: Partial<RouteInput<'assistant_task.propose'>> = {}) {
  return shop.callPlatform('assistant_task.propose', { ...taskKey, ...CONTENT, ...fields });
}

function decideTask(decision: 'approved' | 'rejected', member = shop.staff) {
  return shop.callAction(member, 'decideAssistantTask', { taskId, decision });
}

async function readTask() {
  return (await getAssistantTasks(shop.context, shop.staff.id).doc(taskId).get()).data();
}

function createErrorResponse(status: number, code: string) {
  return { status, body: { error: { code } } };
}

beforeEach(async () => {
  shop = await createTestShop();
  taskKey = { memberId: shop.staff.id, taskId };
  await proposeTask();
});

it('notifies only the user of the task, once, if the proposal is repeated', async () => {
  await proposeTask();
  await shop.runDueJobs();

  expect(shop.pushGateway.sentPushes).toMatchObject([
    { userId: shop.staff.id, kind: 'assistant_task', body: CONTENT.description },
  ]);
});

it('refuses a proposal that changes the action of an existing task', async () => {
  expect(await proposeTask({ action: 'Delete rota.pdf' })).toMatchObject(
    createErrorResponse(409, 'task_conflict'),
  );
});

it('refuses an action that contains a bidirectional override', async () => {
  expect(await proposeTask({ taskId: 'task-2', action: 'Open \u202efdp.exe' })).toMatchObject(
    createErrorResponse(400, 'invalid_input'),
  );
});

it('refuses assistant_task.get for an unknown task', async () => {
  expect(await shop.callPlatform('assistant_task.get', { ...taskKey, taskId: 'x' })).toMatchObject(
    createErrorResponse(404, 'unknown_task'),
  );
});

it('returns the decision to the computer', async () => {
  await decideTask('rejected');

  expect(await shop.callPlatformOrThrow('assistant_task.get', taskKey)).toEqual({
    state: 'rejected',
    action: CONTENT.action,
  });
});

it('sends one event if a decision is repeated', async () => {
  await decideTask('approved');
  await decideTask('approved');
  await shop.runDueJobs();

  expect(shop.platformGateway.sentEvents).toMatchObject([
    { type: 'assistant_task.decided', data: { ...taskKey, state: 'approved' } },
  ]);
});

it('accepts one of two opposite decisions that arrive at once', async () => {
  const results = await Promise.allSettled([decideTask('approved'), decideTask('rejected')]);

  expect(results.filter(result => result.status === 'rejected')).toMatchObject([
    { reason: { details: { code: 'task_already_decided' } } },
  ]);
});

it("refuses the owner's decision on another user's task", () =>
  shop.expectNoWrites(() =>
    expectRefusal(decideTask('approved', shop.owner), { code: 'not_found' }),
  ));

it('marks an approved task as done when the computer reports back', async () => {
  await decideTask('approved');
  await shop.callPlatformOrThrow('assistant_task.complete', { ...taskKey, result: 'Printed.' });

  expect(await readTask()).toMatchObject({ state: 'done', result: 'Printed.' });
});

it('refuses to complete a pending task', async () => {
  expect(await shop.callPlatform('assistant_task.complete', taskKey)).toMatchObject(
    createErrorResponse(409, 'task_not_approved'),
  );
});

it('refuses to complete a rejected task', async () => {
  await decideTask('rejected');

  expect(await shop.callPlatform('assistant_task.complete', taskKey)).toMatchObject(
    createErrorResponse(409, 'task_not_approved'),
  );
});

it('deletes the tasks of a member who is removed', async () => {
  await shop.callPlatformOrThrow('member.remove', { memberId: shop.staff.id });

  expect(await readTask()).toBeUndefined();
});
