import {waitFor} from '@testing-library/react-native';
import {queryKeys} from '../../../lib/Helpers/queryKeyHelper';
import {getCachedItems, setCachedItems} from '../../support/cachedLists';
import {ARTIST, buildDrawing} from '../../support/drawingResponses';
import {installFakeWebSocket} from '../../support/fakeWebSocket';
import {createTestServices, MEMBER_PROFILE} from '../../support/testServices';

const LIST_KEY = queryKeys.drawingLists.feed('all');
const SUBJECT = {drawingId: 'drawing-1', artistId: ARTIST.id};
const OWN_SUBJECT = {...SUBJECT, artistId: MEMBER_PROFILE.id};

let services;
let socket;
let stopUpdates;

beforeEach(async () => {
  const sockets = installFakeWebSocket();
  services = await createTestServices();
  setCachedItems(services, LIST_KEY, [buildDrawing()]);
  stopUpdates = services.liveUpdates.startUpdates();
  [socket] = sockets;
});

afterEach(() => stopUpdates());

function isInvalidated(queryKey) {
  return services.queryClient.getQueryState(queryKey).isInvalidated;
}

test.each([
  ['likes_changed', {likeCount: 8}],
  ['comments_changed', {commentCount: 2}],
])('%s updates the count in place', (type, counts) => {
  socket.emitMessage({type, ...SUBJECT, ...counts});

  expect(getCachedItems(services, LIST_KEY)).toEqual([buildDrawing(counts)]);
});

test('an edit reaches the lists', async () => {
  services.server.handlers['GET /drawings/drawing-1'] = () =>
    buildDrawing({title: 'Edited'});

  socket.emitMessage({type: 'drawing_updated', ...SUBJECT});

  await waitFor(() =>
    expect(getCachedItems(services, LIST_KEY)[0].title).toBe('Edited'),
  );
});

test("another member's hidden drawing leaves the lists", () => {
  socket.emitMessage({type: 'drawing_hidden', ...SUBJECT});

  expect(getCachedItems(services, LIST_KEY)).toEqual([]);
});

test("the member's own hidden drawing stays until the lists are refetched", () => {
  socket.emitMessage({type: 'drawing_hidden', ...OWN_SUBJECT});

  expect(getCachedItems(services, LIST_KEY)).toHaveLength(1);
  expect(isInvalidated(LIST_KEY)).toBe(true);
});

test('a new connection refetches comments, but not the lists', async () => {
  const commentsKey = queryKeys.comments.list('drawing-1');
  setCachedItems(services, commentsKey, []);

  socket.emitMessage({type: 'ready'});

  await waitFor(() => expect(isInvalidated(commentsKey)).toBe(true));
  expect(isInvalidated(LIST_KEY)).toBe(false);
});

test("the member's own edit does not refetch the feed", () => {
  socket.emitMessage({type: 'drawing_updated', ...OWN_SUBJECT});

  expect(isInvalidated(LIST_KEY)).toBe(false);
});

test.each([
  ['drawing_updated', queryKeys.progress.today],
  ['likes_changed', queryKeys.galleries.detail(MEMBER_PROFILE.handle)],
])("%s for the member's own drawing refreshes %j", async (type, queryKey) => {
  services.queryClient.setQueryData(queryKey, {});

  socket.emitMessage({type, ...OWN_SUBJECT});

  await waitFor(() => expect(isInvalidated(queryKey)).toBe(true));
});
