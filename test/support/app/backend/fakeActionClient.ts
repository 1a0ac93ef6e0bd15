import type { ActionInput, ActionName, ActionOutput } from '../../../../contracts/actions';
import { AppError, type ErrorDetails } from '../../../../contracts/errors';
import type { ActionClient } from '../../../../src/services/backend/backend';

type Handler<Name extends ActionName> = (
  input: ActionInput<Name>,
) => ActionOutput<Name> | Promise<ActionOutput<Name>>;

/** Records every action. An action without a handler succeeds and returns nothing. */
export function createFakeActionClient() {
  const calls: { action: ActionName; input: unknown }[] = [];
  const handlers = new Map<ActionName, unknown>();

  const client: ActionClient = {
    async callAction<Name extends ActionName>(action: Name, input: ActionInput<Name>) {
      calls.push({ action, input });
      const handler = handlers.get(action) as Handler<Name> | undefined;
      return (await handler?.(input)) as ActionOutput<Name>;
    },
    getServerTimeMs: () => Date.now(),
  };

  return {
    ...client,
    handleAction<Name extends ActionName>(action: Name, handler: Handler<Name>) {
      handlers.set(action, handler);
    },
    rejectAction(action: ActionName, details: ErrorDetails) {
      handlers.set(action, () => Promise.reject(new AppError(details)));
    },
    getActionInputs: <Name extends ActionName>(action: Name) =>
      calls.filter(call => call.action === action).map(call => call.input as ActionInput<Name>),
  };
}
