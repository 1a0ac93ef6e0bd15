import type { z } from 'zod';
import type { ActionName, ActionOutput, ContractOf } from '../../../contracts/actions';
import type { StoredUser } from '../account/collections';
import type { BusinessContext } from '../dependencies';

export interface ActionContext extends BusinessContext {
  /** The caller's membership document, read for this request. */
  user: StoredUser;
  /** When the caller last entered their password. */
  signedInAtMs: number;
}

/** Runs after the caller's membership, role and input have been checked. It must be safe to repeat. */
export type ActionHandler<Name extends ActionName> = (
  input: z.output<ContractOf<Name>['input']>,
  context: ActionContext,
) => Promise<ActionOutput<Name>>;

export type ActionHandlers<Table> = { [Name in keyof Table & ActionName]: ActionHandler<Name> };
