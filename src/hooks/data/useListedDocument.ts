import type { QuerySource } from '../../services/backend/backend';
import type { Loadable } from './loadable';
import { useLiveDocument, useLiveQuery } from './useLiveQuery';

/**
 * Streams one document of the collection of `listSource`. Until the server has answered, it uses
 * that list's copy, so a row opens at once and offline.
 */
export function useListedDocument<Model extends { id: string }>(
  listSource: QuerySource<Model>,
  id: string,
): Loadable<Model | null> {
  const list = useLiveQuery(listSource);
  const document = useLiveDocument<Model>({ path: `${listSource.path}/${id}` });
  const listedCopy = list.data?.find(item => item.id === id);
  return listedCopy && !document.isFromServer ? { ...list, data: listedCopy } : document;
}
