import type {InfiniteData} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The loaded pages of a list, as the query cache holds them. */
export type PagedData<Item> = InfiniteData<Page<Item>>;
