import {queryKeys} from '../../../lib/Helpers/queryKeyHelper';
import {
  getDrawingQueryOptions,
  updateCachedDrawing,
} from '../../../lib/Services/drawingCacheService';
import {getCachedItems, setCachedItems} from '../../support/cachedLists';
import {buildDrawing} from '../../support/drawingResponses';
import {createErrorResponse} from '../../support/fakeServer';
import {createTestServices} from '../../support/testServices';

const LIST_KEY = queryKeys.drawingLists.feed('all');
const DETAIL_ROUTE = 'GET /drawings/drawing-1';
const LIKED_DRAWING = buildDrawing({isLiked: true});

let services;
let queryClient;

beforeEach(async () => {
  services = await createTestServices({
    handlers: {[DETAIL_ROUTE]: () => buildDrawing()},
  });
  queryClient = services.queryClient;
  setCachedItems(services, LIST_KEY, [buildDrawing()]);
});

function fetchDetail() {
  return queryClient.prefetchQuery(
    getDrawingQueryOptions(services, 'drawing-1'),
  );
}

test('an update survives a list fetch that started before it', async () => {
  const listFetch = queryClient.fetchInfiniteQuery({
    queryKey: LIST_KEY,
    queryFn: async () => ({items: [buildDrawing()]}),
    initialPageParam: null,
    staleTime: 0,
  });

  updateCachedDrawing(queryClient, 'drawing-1', {isLiked: true});
  await listFetch;

  expect(getCachedItems(services, LIST_KEY)).toEqual([LIKED_DRAWING]);
});

test('an update survives a detail fetch that started before it', async () => {
  const detailFetch = fetchDetail();

  updateCachedDrawing(queryClient, 'drawing-1', {isLiked: true});
  await detailFetch;

  expect(queryClient.getQueryData(queryKeys.drawing('drawing-1'))).toEqual(
    LIKED_DRAWING,
  );
  expect(getCachedItems(services, LIST_KEY)).toEqual([LIKED_DRAWING]);
});

test('an update leaves a stale list stale', async () => {
  await queryClient.invalidateQueries({queryKey: LIST_KEY});

  updateCachedDrawing(queryClient, 'drawing-1', {likeCount: 4});

  expect(queryClient.getQueryState(LIST_KEY).isInvalidated).toBe(true);
});

test('a drawing that is not found leaves the lists', async () => {
  services.server.handlers[DETAIL_ROUTE] = () =>
    createErrorResponse(404, 'not_found');

  await fetchDetail();

  expect(getCachedItems(services, LIST_KEY)).toEqual([]);
});
