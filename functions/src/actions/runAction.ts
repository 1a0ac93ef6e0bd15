import { z } from 'zod';
import type { ActionResponse, ActionTable } from '../../../contracts/actionContract';
import { actionsByCallable, type ActionName, type CallableName } from '../../../contracts/actions';
import { AppError } from '../../../contracts/errors';
import { parseInput } from '../../../contracts/parseInput';
import { getUsers } from '../account/collections';
import type { Dependencies } from '../dependencies';
import type { ActionContext } from './actionHandler';
import { actionHandlers } from './actionHandlers';

/** The claims of a verified ID token. */
export interface Caller {
  userId: string;
  signedInAtMs: number;
}

type UntypedHandler = (input: unknown, context: ActionContext) => Promise<unknown>;

const requestSchema = z.object({ action: z.string().max(100), input: z.unknown() });

/** Authenticates the caller, checks the role, validates the input and runs the action's handler. */
export async function runAction(
  dependencies: Dependencies,
  callableName: CallableName,
  caller: Caller | undefined,
  request: unknown,
): Promise<ActionResponse> {
  if (!caller) {
    throw new AppError({ code: 'unauthenticated' });
  }
  // An ID token outlives a dismissal by up to an hour, so membership is read on every request.
  const user = (await getUsers(dependencies).doc(caller.userId).get()).data();
  if (!user) {
    throw new AppError({ code: 'not_member' });
  }

  const { action, input } = parseInput(requestSchema, request);
  const actions: ActionTable = actionsByCallable[callableName];
  const contract = Object.hasOwn(actions, action) ? actions[action] : undefined;
  if (!contract) {
    const message = `${callableName} has no action "${action}"`;
    throw new AppError({ code: 'invalid_input', issues: [{ path: 'action', message }] });
  }
  if (!contract.roles.includes(user.role)) {
    throw new AppError({ code: 'forbidden' });
  }

  const handler = actionHandlers[action as ActionName] as UntypedHandler;
  const context = {
    ...dependencies,
    businessId: user.businessId,
    user,
    signedInAtMs: caller.signedInAtMs,
  };
  const output = await handler(parseInput(contract.input, input), context);
  return { output, serverTimeMs: dependencies.clock.getTimeMs() };
}
