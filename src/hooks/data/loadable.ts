import type { ErrorDetails } from '../../../contracts/errors';

/** Server data as a screen sees it. `LoadableView` renders each of its states. */
export interface Loadable<Value> {
  /** Undefined until the mirror or the server has supplied it. */
  data: Value | undefined;
  error?: ErrorDetails;
  /** The last time at which `data` was known to be current. */
  updatedAtMs?: number;
  /** False while `data` comes from the mirror. */
  isFromServer: boolean;
  retry(): void;
}

export interface LoadOptions {
  /** Set to false for a result that is useless offline, such as a search. */
  isMirrored?: boolean;
}
