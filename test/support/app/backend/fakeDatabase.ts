import { AppError, type ErrorDetails } from '../../../../contracts/errors';
import type {
  Database,
  DocumentSource,
  Observer,
  QuerySource,
} from '../../../../src/services/backend/backend';
import { createRestartableListeners } from '../../../../src/services/backend/restartableListeners';
import { evaluateQuery, type Fields } from './evaluateQuery';

interface ActiveListener {
  path: string;
  emitIfChanged(): void;
  onError(error: ErrorDetails): void;
}

/** An in-memory Database, with methods that simulate the server. */
export function createFakeDatabase() {
  const documentsByPath = new Map<string, Fields>();
  const errorsByPath = new Map<string, ErrorDetails>();
  const activeListeners = new Set<ActiveListener>();
  const restartableListeners = createRestartableListeners();
  let isReachable = true;
  let lastWriteTimeMs = 0;

  function notifyListeners() {
    for (const listener of [...activeListeners]) {
      const error = errorsByPath.get(listener.path);
      if (error) {
        activeListeners.delete(listener);
        listener.onError(error);
      } else if (isReachable && activeListeners.has(listener)) {
        listener.emitIfChanged();
      }
    }
  }

  function addListener<Value>(path: string, readValue: () => Value, observer: Observer<Value>) {
    return restartableListeners.add<Value>(({ onValue, onError }) => {
      let previousJson: string | undefined;
      function emitIfChanged() {
        const json = JSON.stringify(readValue());
        if (json !== previousJson) {
          previousJson = json;
          onValue(JSON.parse(json));
        }
      }
      const listener = { path, emitIfChanged, onError };
      activeListeners.add(listener);
      void Promise.resolve().then(notifyListeners);
      return () => activeListeners.delete(listener);
    }, observer);
  }

  const readDocument = <Model>({ path }: DocumentSource<Model>) =>
    (documentsByPath.get(path) ?? null) as Model | null;

  function writeDocument(path: string, fields: object) {
    documentsByPath.set(path, { ...fields, id: path.slice(path.lastIndexOf('/') + 1) });
    notifyListeners();
  }

  const database: Database = {
    watchQuery: <Model>(source: QuerySource<Model>, observer: Observer<Model[]>) =>
      addListener(source.path, () => evaluateQuery(documentsByPath, source) as Model[], observer),
    watchDocument: (source, observer) =>
      addListener(source.path, () => readDocument(source), observer),
    getDocument: async source => readDocument(source),
    async updateDocument(path, fields) {
      const document = { ...documentsByPath.get(path) };
      for (const [fieldPath, value] of Object.entries(fields)) {
        const [name = '', nestedName] = fieldPath.split('.');
        document[name] = nestedName
          ? { ...(document[name] as Fields), [nestedName]: value }
          : value;
      }
      documentsByPath.set(path, document);
      notifyListeners();
    },
    async createDocument(path, fields, timeField) {
      if (!isReachable) {
        throw new AppError({ code: 'unavailable' });
      }
      // The rules allow no client to replace a document that it has created.
      if (documentsByPath.has(path)) {
        throw new AppError({ code: 'forbidden' });
      }
      lastWriteTimeMs = Math.max(Date.now(), lastWriteTimeMs + 1);
      writeDocument(path, { ...fields, [timeField]: lastWriteTimeMs });
    },
    setDocument: async (path, fields) => writeDocument(path, fields),
    reconnect: async () => restartableListeners.restartFailed(),
  };

  return {
    ...database,
    /** Creates or replaces each document of the collection at `collectionPath`. */
    putDocuments(collectionPath: string, ...documents: { id: string }[]) {
      documents.forEach(document =>
        documentsByPath.set(`${collectionPath}/${document.id}`, { ...document }),
      );
      notifyListeners();
    },
    listDocuments: <Model>(source: QuerySource<Model>) =>
      evaluateQuery(documentsByPath, source) as Model[],
    removeDocument(path: string) {
      documentsByPath.delete(path);
      notifyListeners();
    },
    /** Ends each listener of `path` with `error`, now and in future. Undefined clears the error. */
    setListenerError(path: string, error: ErrorDetails | undefined) {
      if (error) {
        errorsByPath.set(path, error);
      } else {
        errorsByPath.delete(path);
      }
      notifyListeners();
    },
    /** While false, listeners receive nothing. */
    setReachable(value: boolean) {
      isReachable = value;
      notifyListeners();
    },
  };
}
