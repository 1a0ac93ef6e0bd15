import type { ActionInput, ActionName, ActionOutput } from '../../../contracts/actions';
import type { ErrorDetails } from '../../../contracts/errors';

export type Unsubscribe = () => void;

type Scalar = string | number | boolean | null;
export type FilterValue = Scalar | Scalar[] | { timeMs: number };
export type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

/** A Firestore document, described as plain data so that it can be a cache key. */
export interface DocumentSource<Model> {
  path: string;
  /** Never set. It carries the type of the result. */
  model?: Model;
}

/** A Firestore query, described as plain data so that it can be a cache key. */
export interface QuerySource<Model> extends DocumentSource<Model> {
  where?: [field: string, operator: FilterOperator, value: FilterValue][];
  orderBy?: [field: string, direction: 'asc' | 'desc'][];
  limit?: number;
}

export interface Observer<Value> {
  onValue(value: Value): void;
  onError?(error: ErrorDetails): void;
}

export interface AuthService {
  /** Resolves to the user id. */
  signIn(email: string, password: string): Promise<string>;
  signOut(): Promise<void>;
  /** Checks the signed-in user's password and renews the sign-in time of their token. */
  confirmPassword(password: string): Promise<void>;
  /** Resolves for an unknown address too. */
  sendPasswordReset(email: string): Promise<void>;
  /** Calls `listener` once Auth has loaded, then on each change. */
  watchUserId(listener: (userId: string | null) => void): Unsubscribe;
}

export interface Database {
  /**
   * Reports only what the server has sent, so an outage never looks like an empty result. Times are
   * epoch milliseconds. After an error the listener is idle until `reconnect`.
   */
  watchQuery<Model>(source: QuerySource<Model>, observer: Observer<Model[]>): Unsubscribe;
  /** As `watchQuery`. The value is null if the document does not exist. */
  watchDocument<Model>(
    source: DocumentSource<Model>,
    observer: Observer<Model | null>,
  ): Unsubscribe;
  /** Reads from the server. */
  getDocument<Model>(source: DocumentSource<Model>): Promise<Model | null>;
  /** Sets fields by dotted path. It fails when the server is unreachable and is never sent later. */
  updateDocument(path: string, fields: Record<string, string | boolean>): Promise<void>;
  /**
   * Writes a new document and sets `timeField` to the server's time. It fails when the server is
   * unreachable and is never sent later. No listener reports it before the server has stored it.
   */
  createDocument(path: string, fields: object, timeField: string): Promise<void>;
  /** Creates or replaces a document. Listeners report it at once, and it settles when the server answers. */
  setDocument(path: string, fields: object): Promise<void>;
  /** Reopens the connection without its backoff delay and restarts each failed listener. */
  reconnect(): Promise<void>;
}

export interface ActionClient {
  callAction<Name extends ActionName>(
    action: Name,
    input: ActionInput<Name>,
  ): Promise<ActionOutput<Name>>;
  /** Returns the phone's time, corrected by the server's time in the latest response. */
  getServerTimeMs(): number;
}

/** The app's access to Firebase. Every promise rejects with AppError. */
export interface Backend extends Database, ActionClient {
  auth: AuthService;
}
