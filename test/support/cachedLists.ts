export function setCachedItems({queryClient}, queryKey, items) {
  queryClient.setQueryData(queryKey, {
    pages: [{items, nextCursor: null}],
    pageParams: [null],
  });
}

export function getCachedItems({queryClient}, queryKey) {
  return queryClient.getQueryData(queryKey).pages.flatMap(page => page.items);
}
