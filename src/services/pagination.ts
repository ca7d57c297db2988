export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The empty string requests the first page. */
export type Cursor = string;

export type PageFilters<ListArgument> = Omit<ListArgument, 'cursor' | 'limit'>;

export const cursorPaginationOptions = {
  initialPageParam: '',
  getNextPageParam: (lastPage: Page<unknown>): Cursor | null => lastPage.nextCursor,
};

/** Returns the items of every loaded page, or undefined before the first page has loaded. */
export function listLoadedItems<Item>(list: { pages: Page<Item>[] } | undefined): Item[] | undefined {
  return list?.pages.flatMap(page => page.items);
}

/** A refetch requests every cached page in sequence, so a list with more pages is refetched less often. */
export const MAX_SHORT_LIST_PAGES = 3;

type ListTagType = 'LeadList' | 'TaskList' | 'VehicleList';

const ANY_ITEM_ID = 'any';

/**
 * A short list, or a query without `list`, is refetched after a change to any item. A long list is refetched only
 * for an item on its second or a later page; `PagedList` reloads the first page when the user scrolls back to it.
 */
export function getListTags(type: ListTagType, list?: { pages: Page<{ id: string }>[] }) {
  if (!list || list.pages.length <= MAX_SHORT_LIST_PAGES) {
    return [{ type, id: ANY_ITEM_ID }];
  }
  return list.pages.slice(1).flatMap(page => page.items.map(({ id }) => ({ type, id })));
}

export function getChangedItemTags(type: ListTagType, itemId: string) {
  return [ANY_ITEM_ID, itemId].map(id => ({ type, id }));
}
