import type { ActionName } from '../../../contracts/actions';
import { AppError } from '../../../contracts/errors';
import type { GeneratedIds } from './everyRecord';
import { buildActionRows, buildRouteRows } from './requestTable';
import type { RouteType, TestShop } from './testShop';

/** The output of a success, or the error of a refusal. */
export type RequestResult = { output: unknown } | { error: { code: string } };

export interface TableRequest {
  /** The action's name or the route's type. */
  name: string;
  input: object;
  outcome: string;
  /** Sends any `input` as the owner of `shop`, or as the platform on behalf of `shop`. */
  send(shop: TestShop, input: unknown): Promise<RequestResult>;
}

/** For listing the requests before a business exists. */
const PLACEHOLDER_IDS: GeneratedIds = {
  memberId: 'member-1',
  peerId: 'peer-1',
  pushToken: 'token-1',
  teamMessage: { channelId: 'shop', messageId: 'message-1' },
};

async function sendAction(shop: TestShop, action: ActionName, input: unknown) {
  try {
    return { output: await shop.callAction(shop.owner, action, input as never) };
  } catch (error) {
    if (error instanceof AppError) {
      return { error: error.details };
    }
    throw error;
  }
}

async function sendRoute(shop: TestShop, type: RouteType, input: unknown) {
  const { status, body } = await shop.callPlatform(type, input as never);
  return status === 200 ? { output: body } : (body as RequestResult);
}

/** Returns one request for every action and every platform route. */
export function listRequests(ids = PLACEHOLDER_IDS): TableRequest[] {
  const actions = Object.entries(buildActionRows(ids)).map(
    ([name, [input, outcome]]): TableRequest => ({
      name,
      input,
      outcome,
      send: (shop, sentInput) => sendAction(shop, name as ActionName, sentInput),
    }),
  );
  const routes = Object.entries(buildRouteRows(ids)).map(
    ([name, [input, outcome]]): TableRequest => ({
      name,
      input,
      outcome,
      send: (shop, sentInput) => sendRoute(shop, name as RouteType, sentInput),
    }),
  );
  return [...actions, ...routes];
}
