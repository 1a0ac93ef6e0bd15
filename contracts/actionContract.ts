import type { z } from 'zod';
import type { Role } from './roles';

/** Who may call an action, what it takes and what it returns. */
export interface ActionContract {
  roles: readonly Role[];
  input: z.ZodType;
  /** Declares the type only. An action with no `output` returns nothing. */
  output?: z.ZodType;
}

export type ActionTable = Record<string, ActionContract>;

export type OutputOf<Contract> = Contract extends { output: z.ZodType<infer Output> }
  ? Output
  : void;

/** The result of every callable. The phone corrects its clock with `serverTimeMs`. */
export interface ActionResponse<Output = unknown> {
  output: Output;
  serverTimeMs: number;
}
