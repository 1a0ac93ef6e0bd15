import { mergePagedLists } from '../../../src/view/screens/pocket/mergePagedLists';

function createList(timesMs: number[] | undefined, hasMore = false) {
  const data = timesMs?.map(timeMs => ({ timeMs }));
  return { data, hasMore, isFromServer: true, retry: jest.fn(), loadMore: jest.fn() };
}

function mergeTimes(...lists: ReturnType<typeof createList>[]) {
  return mergePagedLists(lists).data?.map(item => item.timeMs);
}

it('orders the items of all lists by descending time', () => {
  expect(mergeTimes(createList([9, 2]), createList([5]))).toEqual([9, 5, 2]);
});

it('holds back items that are older than the end of an incomplete list', () => {
  expect(mergeTimes(createList([9, 7], true), createList([8, 1]))).toEqual([9, 8, 7]);
});

it('loads more of only the list that ends first', () => {
  const lists = [createList([9, 3], true), createList([8, 7], true)];
  mergePagedLists(lists).loadMore();
  expect(lists.map(list => list.loadMore.mock.calls.length)).toEqual([0, 1]);
});

it('is not empty until every list has loaded', () => {
  expect(mergeTimes(createList([]), createList(undefined))).toBeUndefined();
});
