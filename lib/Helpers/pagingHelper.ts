import type {Page, PagedData} from '../../types/Paging';

export function listItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** Replaces the items of each page with the result of `getItems`. */
function mapPages<Item>(
  data: PagedData<Item> | undefined,
  getItems: (page: Page<Item>) => Item[],
): PagedData<Item> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map(page => ({...page, items: getItems(page)})),
    }
  );
}

export function replaceItem<Item extends {id: string}>(
  data: PagedData<Item> | undefined,
  newItem: Item,
): PagedData<Item> | undefined {
  return mapPages(data, ({items}) =>
    items.map(item => (item.id === newItem.id ? newItem : item)),
  );
}

export function removeItems<Item>(
  data: PagedData<Item> | undefined,
  shouldRemove: (item: Item) => boolean,
): PagedData<Item> | undefined {
  return mapPages(data, ({items}) => items.filter(item => !shouldRemove(item)));
}

/** Adds `newItem` to the list's final page, if that is loaded. A refetch may have added it already. */
export function appendItem<Item extends {id: string}>(
  data: PagedData<Item> | undefined,
  newItem: Item,
): PagedData<Item> | undefined {
  return mapPages(
    removeItems(data, item => item.id === newItem.id),
    ({items, nextCursor}) => (nextCursor ? items : [...items, newItem]),
  );
}

export function trimPages<Item>(
  data: PagedData<Item>,
  pageCount: number,
): PagedData<Item> {
  return {
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  };
}
