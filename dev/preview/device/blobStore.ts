const STORE_NAME = 'files';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Runs one request on the IndexedDB store that maps a relative path to a Blob. */
export async function queryBlobStore<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const openRequest = indexedDB.open('tillside-files');
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForResult(openRequest);
  const store = database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  return waitForResult(createRequest(store)).finally(() => database.close());
}
