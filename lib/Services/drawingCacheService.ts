// A drawing is cached once for its detail and once for each list that shows it.
// These functions keep the copies equal.
import type {
  InfiniteData,
  Query,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import type {DrawingResponse} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {hasErrorCode} from '../Helpers/errorHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import type {CoreServices} from './coreServices';

type DrawingList = InfiniteData<{items: DrawingResponse[]}>;

function findQueries(queryClient: QueryClient, queryKey: QueryKey): Query[] {
  return queryClient.getQueryCache().findAll({queryKey});
}

function findInList(
  query: Query,
  drawingId: string,
): DrawingResponse | undefined {
  return (query.state.data as DrawingList | undefined)?.pages
    .flatMap(page => page.items)
    .find(item => item.id === drawingId);
}

/** Replaces a drawing in every list. Other items keep their identity, so their cards do not render. */
function replaceListedDrawing(
  queryClient: QueryClient,
  drawingId: string,
  getReplacements: (drawing: DrawingResponse) => DrawingResponse[],
): void {
  for (const query of findQueries(queryClient, queryKeys.drawingLists.all)) {
    if (findInList(query, drawingId)) {
      const list = query.state.data as DrawingList;
      const pages = list.pages.map(page => ({
        ...page,
        items: page.items.flatMap(item =>
          item.id === drawingId ? getReplacements(item) : item,
        ),
      }));
      // `setQueryData` would also mark a stale list as fresh.
      query.setState({data: {...list, pages}});
    }
  }
}

/**
 * Applies `changeCache` now and after each fetch in progress, which writes
 * data that it read before the change.
 */
function applyCacheChange(
  queryClient: QueryClient,
  drawingId: string,
  changeCache: () => void,
): void {
  changeCache();
  [queryKeys.drawingLists.all, queryKeys.drawing(drawingId)]
    .flatMap(queryKey => findQueries(queryClient, queryKey))
    .filter(query => query.state.fetchStatus === 'fetching')
    .forEach(query => query.promise?.then(changeCache, changeCache));
}

export function findListedDrawing(
  queryClient: QueryClient,
  drawingId: string,
): DrawingResponse | undefined {
  return findQueries(queryClient, queryKeys.drawingLists.all)
    .map(query => findInList(query, drawingId))
    .find(Boolean);
}

export function updateCachedDrawing(
  queryClient: QueryClient,
  drawingId: string,
  changes: Partial<DrawingResponse>,
): void {
  applyCacheChange(queryClient, drawingId, () => {
    replaceListedDrawing(queryClient, drawingId, drawing => [
      {...drawing, ...changes},
    ]);
    queryClient.setQueryData<DrawingResponse>(
      queryKeys.drawing(drawingId),
      drawing => drawing && {...drawing, ...changes},
    );
  });
}

/** Removes a drawing from every list. A detail screen that is open keeps its copy. */
export function removeCachedDrawing(
  queryClient: QueryClient,
  drawingId: string,
): void {
  applyCacheChange(queryClient, drawingId, () =>
    replaceListedDrawing(queryClient, drawingId, () => []),
  );
  queryClient.removeQueries({
    queryKey: queryKeys.drawing(drawingId),
    type: 'inactive',
  });
}

/** Refreshes everything that derives from the member's own drawings. */
export function invalidateOwnDrawingQueries(queryClient: QueryClient): void {
  const {challenges, drawingLists, galleries, notices, progress} = queryKeys;
  for (const resource of [
    challenges,
    drawingLists,
    galleries,
    notices,
    progress,
  ]) {
    queryClient.invalidateQueries({queryKey: resource.all});
  }
}

/** Returns the options of a drawing's detail query, whose result also updates the lists. */
export function getDrawingQueryOptions(
  {api, queryClient}: CoreServices,
  drawingId: string,
): {queryKey: QueryKey; queryFn(): Promise<DrawingResponse>; staleTime: 0} {
  return {
    queryKey: queryKeys.drawing(drawingId),
    async queryFn() {
      try {
        const drawing = await readData(
          api.GET('/drawings/{drawing_id}', {
            params: {path: {drawing_id: drawingId}},
          }),
        );
        replaceListedDrawing(queryClient, drawingId, () => [drawing]);
        return drawing;
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          removeCachedDrawing(queryClient, drawingId);
        }
        throw error;
      }
    },
    staleTime: 0,
  };
}
