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
