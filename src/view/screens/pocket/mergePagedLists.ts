import type { PagedLoadable } from '../../../hooks/data/useLiveQuery';

/**
 * Merges lists that are each sorted by descending `timeMs`. It omits the items that are older
 * than the end of a list that has further pages, so that a later page never inserts above them.
 */
export function mergePagedLists<Item extends { timeMs: number }>(
  lists: PagedLoadable<Item>[],
): PagedLoadable<Item> {
  const incompleteLists = lists.filter(list => list.hasMore);
  const getEndMs = ({ data = [] }: PagedLoadable<Item>) => data[data.length - 1]?.timeMs ?? 0;
  const cutoffMs = Math.max(0, ...incompleteLists.map(getEndMs));
  const items = lists
    .flatMap(list => list.data ?? [])
    .filter(item => item.timeMs >= cutoffMs)
    .sort((first, second) => second.timeMs - first.timeMs);
  const updateTimesMs = lists.flatMap(list => list.updatedAtMs ?? []);

  return {
    data: items.length > 0 || lists.every(list => list.data) ? items : undefined,
    error: lists.find(list => list.error)?.error,
    updatedAtMs: updateTimesMs.length > 0 ? Math.min(...updateTimesMs) : undefined,
    isFromServer: lists.every(list => list.isFromServer),
    retry: () => lists.find(list => list.error)?.retry(),
    hasMore: incompleteLists.length > 0,
    loadMore: () => incompleteLists.find(list => getEndMs(list) === cutoffMs)?.loadMore(),
  };
}
