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

/** A refetch requests every page that a list holds, one after another, so a longer list is refetched sparingly. */
export const MAX_SHORT_LIST_PAGES = 3;

type ListTagType = 'LeadList' | 'TaskList' | 'VehicleList';

const ANY_ITEM_ID = 'any';

/**
 * A short list is refetched after a change to any item. A long one is refetched only for an item that it holds
 * after its first page; `PagedList` reloads that page when the user returns to it.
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
