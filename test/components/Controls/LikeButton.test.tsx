import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import AppText from '../../../components/Controls/AppText';
import Artwork from '../../../components/Controls/Artwork';
import DrawingCard from '../../../components/Controls/DrawingCard';
import {queryKeys} from '../../../lib/Helpers/queryKeyHelper';
import {usePagedQuery} from '../../../lib/Hooks/usePagedQuery';
import {getCachedItems, setCachedItems} from '../../support/cachedLists';
import {createDeferredHandler} from '../../support/deferredHandler';
import {buildDrawing} from '../../support/drawingResponses';
import {createErrorResponse} from '../../support/fakeServer';
import {renderScreen} from '../../support/renderScreen';
import {createTestServices} from '../../support/testServices';

// A card renders one Artwork and its button one numeric AppText, so their calls record renders.
jest.mock('../../../components/Controls/Artwork');
jest.mock('../../../components/Controls/AppText');

const FEED_KEY = queryKeys.drawingLists.feed('all');
const LIKE_ROUTE = 'POST /drawings/drawing-1/like';
const UNLIKE_ROUTE = 'DELETE /drawings/drawing-1/like';
const LIKED_STATE = {isLiked: true, likeCount: 4};

function Feed() {
  const {items} = usePagedQuery({queryKey: FEED_KEY, fetchPage: jest.fn()});
  return items.map(item => <DrawingCard key={item.id} drawing={item} />);
}

async function renderFeed(options = {}) {
  const {handleRequest, sendResponse} = createDeferredHandler();
  const services = await createTestServices({
    handlers: {[LIKE_ROUTE]: handleRequest, [UNLIKE_ROUTE]: handleRequest},
    ...options,
  });
  setCachedItems(services, FEED_KEY, [
    buildDrawing({likeCount: 3}),
    buildDrawing({id: 'drawing-2', likeCount: 9}),
  ]);
  const {onNavigate} = renderScreen(<Feed />, services);
  jest.clearAllMocks();
  return {...services, onNavigate, sendResponse};
}

async function pressButton(label) {
  const button = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(button));
}

function getRenderedTexts() {
  return AppText.mock.calls.map(([props]) => props.children);
}

test('shows the like before the server answers', async () => {
  await renderFeed();

  await pressButton('Like, 3 likes');

  expect(await screen.findByLabelText('Unlike, 4 likes')).toBeOnTheScreen();
});

test('rolls back and reports a refused like', async () => {
  const {dialogs, sendResponse} = await renderFeed();
  await pressButton('Like, 3 likes');

  await sendResponse(createErrorResponse(500, 'internal_error'));

  expect(await screen.findByLabelText('Like, 3 likes')).toBeOnTheScreen();
  expect(dialogs.store.getState().toast.isError).toBe(true);
});

test('sends rapid taps one at a time and ends on the last', async () => {
  const {sendResponse, server} = await renderFeed();
  await pressButton('Like, 3 likes');
  await pressButton('Unlike, 4 likes');
  await pressButton('Like, 3 likes');
  expect(server.getRequests(UNLIKE_ROUTE)).toHaveLength(0);

  await sendResponse(LIKED_STATE);
  await sendResponse({isLiked: false, likeCount: 3});
  await sendResponse({isLiked: true, likeCount: 5});

  expect(await screen.findByLabelText('Unlike, 5 likes')).toBeOnTheScreen();
});

test('returns to the confirmed state when a later tap fails', async () => {
  const {sendResponse} = await renderFeed();
  await pressButton('Like, 3 likes');
  await pressButton('Unlike, 4 likes');

  await sendResponse(LIKED_STATE);
  await sendResponse(createErrorResponse(429, 'rate_limited'));

  expect(await screen.findByLabelText('Unlike, 4 likes')).toBeOnTheScreen();
});

test('updates the drawing in other lists', async () => {
  const services = await renderFeed();
  const galleryKey = queryKeys.drawingLists.member('citrus_88');
  setCachedItems(services, galleryKey, [buildDrawing()]);

  await pressButton('Like, 3 likes');
  await services.sendResponse(LIKED_STATE);

  expect(getCachedItems(services, galleryKey)).toMatchObject([LIKED_STATE]);
});

test('re-renders only the liked card', async () => {
  const {sendResponse} = await renderFeed();

  await pressButton('Like, 3 likes');
  await sendResponse(LIKED_STATE);

  await waitFor(() => expect(Artwork).toHaveBeenCalledTimes(1));
  expect(getRenderedTexts()).not.toContain('9');
});

test('never shows the old count between the tap and the confirmation', async () => {
  const {sendResponse} = await renderFeed();

  await pressButton('Like, 3 likes');
  await sendResponse(LIKED_STATE);

  await waitFor(() => expect(Artwork).toHaveBeenCalled());
  expect(getRenderedTexts()).not.toContain('3');
});

test('sends a visitor to sign-in without a request', async () => {
  const {onNavigate, server} = await renderFeed({profile: null});

  await pressButton('Like, 3 likes');

  expect(onNavigate.mock.lastCall[0].payload.name).toBe('SignIn');
  expect(server.getRequests(LIKE_ROUTE)).toHaveLength(0);
});

test('is disabled offline', async () => {
  const {adapters} = await renderFeed();

  act(() => adapters.network.setConnected(false));

  expect(screen.getByLabelText('Like, 3 likes')).toBeDisabled();
});
