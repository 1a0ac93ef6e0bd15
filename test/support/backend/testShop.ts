import { randomUUID } from 'node:crypto';
import type { Timestamp } from 'firebase-admin/firestore';
import type { z } from 'zod';
import {
  getCallableName,
  type ActionInput,
  type ActionName,
  type ActionOutput,
} from '../../../contracts/actions';
import {
  getNotificationsPath,
  type UserNotification,
} from '../../../contracts/notifications/models';
import type { Role } from '../../../contracts/roles';
import { PLATFORM_API_SECRET } from '../../../dev/environment';
import { runAction } from '../../../functions/src/actions/runAction';
import { getCollection, listData } from '../../../functions/src/database/documents';
import type { BusinessContext } from '../../../functions/src/dependencies';
import { handlePlatformRequest } from '../../../functions/src/platform/handlePlatformRequest';
import type { platformRoutes } from '../../../functions/src/platform/platformRoutes';
import { auth, firestore } from './adminApp';
import { createFakes } from './fakes';
import { listJobs, runDueJobs } from './jobs';
import { signRequest, type SigningOptions } from './signRequest';
import { readStoredData } from './storedData';

export type RouteType = keyof typeof platformRoutes;
export type RouteInput<Type extends RouteType> = z.input<(typeof platformRoutes)[Type]['schema']>;
export type TestShop = Awaited<ReturnType<typeof createTestShop>>;

export interface TestMember {
  id: string;
  displayName: string;
  email: string;
}

export const BUSINESS_FIELDS = {
  name: 'Corner Cafe',
  timeZone: 'Europe/London',
  currency: 'GBP',
  locale: 'en-GB',
  tillIds: ['till-1', 'till-2'],
};

/**
 * Provisions a business with unique ids and its own fakes, so that no test affects another.
 * `overrides` replaces dependencies in `shop.context`, which the functions receive.
 */
export async function createTestShop(overrides: Partial<BusinessContext> = {}) {
  const fakes = createFakes();
  const context: BusinessContext = {
    ...fakes,
    auth,
    firestore,
    platformApiSecret: PLATFORM_API_SECRET,
    businessId: randomUUID(),
    ...overrides,
  };
  const { businessId } = context;

  /** Resolves to the action's output, or rejects with an AppError. */
  async function callAction<Name extends ActionName>(
    member: Pick<TestMember, 'id'>,
    action: Name,
    input: ActionInput<Name>,
  ) {
    const caller = { userId: member.id, signedInAtMs: context.clock.getTimeMs() };
    const { output } = await runAction(context, getCallableName(action), caller, {
      action,
      input,
    });
    return output as ActionOutput<Name>;
  }

  /** Sends a signed request. Resolves to the response, whatever its status. */
  function callPlatform<Type extends RouteType>(
    type: Type,
    data: RouteInput<Type>,
    options?: SigningOptions,
  ) {
    const body = JSON.stringify({ type, businessId, data });
    return handlePlatformRequest(context, signRequest(body, options));
  }

  /** For a test's setup: rejects unless the response status is 200. */
  async function callPlatformOrThrow<Type extends RouteType>(type: Type, data: RouteInput<Type>) {
    const { status, body } = await callPlatform(type, data);
    if (status !== 200) {
      throw new Error(`Route "${type}" answered ${status}: ${JSON.stringify(body)}`);
    }
    return body;
  }

  async function addMember(role: Role, displayName: string): Promise<TestMember> {
    const id = randomUUID();
    const email = `${id}@example.com`;
    await callPlatformOrThrow('member.upsert', { memberId: id, email, role, displayName });
    return { id, displayName, email };
  }

  async function listNotifications(member: Pick<TestMember, 'id'>) {
    const path = getNotificationsPath(member.id);
    return listData(await getCollection<UserNotification<Timestamp>>(firestore, path).get());
  }

  /** Fails the test if `operation` changes any document or media object of this business. */
  async function expectNoWrites(operation: () => Promise<unknown>): Promise<void> {
    const dataBefore = await readStoredData(context);
    await operation();
    expect(await readStoredData(context)).toEqual(dataBefore);
  }

  await callPlatformOrThrow('business.upsert', BUSINESS_FIELDS);
  const [owner, manager, staff, secondStaff, thirdStaff] = await Promise.all([
    addMember('owner', 'Olivia Owner'),
    addMember('manager', 'Maya Manager'),
    addMember('staff', 'Sam Staff'),
    addMember('staff', 'Priya Staff'),
    addMember('staff', 'Tom Staff'),
  ]);

  return {
    ...fakes,
    businessId,
    context,
    owner,
    manager,
    staff,
    secondStaff,
    thirdStaff,
    addMember,
    callAction,
    callPlatform,
    callPlatformOrThrow,
    expectNoWrites,
    listNotifications,
    listJobs: () => listJobs(context),
    readStoredData: () => readStoredData(context),
    runDueJobs: () => runDueJobs(context),
  };
}
