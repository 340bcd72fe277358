// A drawing is cached once for its detail and once for each list that shows it.
// These functions keep the copies equal.
import type {Query, QueryClient, QueryKey} from '@tanstack/react-query';
import type {DrawingResponse} from '../../types/ApiSchema';
import type {PagedData} from '../../types/Paging';
import type {QueryDefinition} from '../../types/Queries';
import {readData} from '../Apis/httpClient';
import {hasErrorCode} from '../Helpers/errorHelper';
import {listItems, removeItems, replaceItem} from '../Helpers/pagingHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import type {CoreServices} from './coreServices';

type DrawingList = PagedData<DrawingResponse> | undefined;

function findQueries(queryClient: QueryClient, queryKey: QueryKey): Query[] {
  return queryClient.getQueryCache().findAll({queryKey});
}

function findInList(
  query: Query,
  drawingId: string,
): DrawingResponse | undefined {
  return listItems(query.state.data as DrawingList).find(
    item => item.id === drawingId,
  );
}

/**
 * Applies `changes` to a drawing in every list; null removes it. Other items
 * keep their identity, so their cards do not render.
 */
function updateListedDrawing(
  queryClient: QueryClient,
  drawingId: string,
  changes: Partial<DrawingResponse> | null,
): void {
  for (const query of findQueries(queryClient, queryKeys.drawingLists.all)) {
    const drawing = findInList(query, drawingId);
    if (drawing) {
      const list = query.state.data as DrawingList;
      // `setQueryData` would also mark a stale list as fresh.
      query.setState({
        data: changes
          ? replaceItem(list, {...drawing, ...changes})
          : removeItems(list, item => item.id === drawingId),
      });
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
    updateListedDrawing(queryClient, drawingId, changes);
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
    updateListedDrawing(queryClient, drawingId, null),
  );
  queryClient.removeQueries({
    queryKey: queryKeys.drawing(drawingId),
    type: 'inactive',
  });
}

/** Returns the options of a drawing's detail query, whose result also updates the lists. */
export function getDrawingQueryOptions(
  {api, queryClient}: CoreServices,
  drawingId: string,
): QueryDefinition<DrawingResponse> {
  return {
    queryKey: queryKeys.drawing(drawingId),
    async queryFn() {
      try {
        const drawing = await readData(
          api.GET('/drawings/{drawing_id}', {
            params: {path: {drawing_id: drawingId}},
          }),
        );
        updateListedDrawing(queryClient, drawingId, drawing);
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
