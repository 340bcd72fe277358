import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import Artwork from '../../../../components/Controls/Artwork';
import FeedScreen from '../../../../components/Screens/Feed/FeedScreen';
import {buildDrawing} from '../../../support/drawingResponses';
import {API_URL, createErrorResponse} from '../../../support/fakeServer';
import {renderScreen} from '../../../support/renderScreen';
import {createTestServices} from '../../../support/testServices';
import {buildToday} from '../../../support/todayResponses';

// Each render of a card renders its artwork, so this mock counts card renders.
jest.mock('../../../../components/Controls/Artwork', () => jest.fn(() => null));

// The list sets state from timers, which then run only inside `act`.
jest.useFakeTimers();

function buildFeedPage(...numbers) {
  const items = numbers.map(number =>
    buildDrawing({
      id: `drawing-${number}`,
      title: `Drawing ${number}`,
      thumbnailKey: `thumbnail-${number}`,
      likeCount: number * 10,
    }),
  );
  return {items, nextCursor: null};
}

const HANDLERS = {
  'GET /feed': () => buildFeedPage(3, 2, 1),
  'GET /me/notices/summary': () => ({unreadCount: 0}),
  'GET /me/today': () => buildToday(),
  'GET /themes/2027-01': () => createErrorResponse(404, 'not_found'),
  'POST /drawings/drawing-2/like': () => ({likeCount: 21, isLiked: true}),
};

async function renderFeed() {
  const services = await createTestServices({
    handlers: {...HANDLERS},
  });
  renderScreen(<FeedScreen />, services);
  await screen.findByLabelText(/^Drawing 1 by/);
  await screen.findByText('Theme coming soon');
  return services;
}

test('a like re-renders only its own card', async () => {
  await renderFeed();
  jest.mocked(Artwork).mockClear();

  fireEvent.press(screen.getByLabelText('Like, 20 likes'));
  await waitFor(() => expect(Artwork).toHaveBeenCalled());

  const renderedUris = jest.mocked(Artwork).mock.calls.map(([{uri}]) => uri);
  expect(new Set(renderedUris)).toEqual(
    new Set([`${API_URL}/media/thumbnail-2`]),
  );
});

test('a pull refreshes the drawings and the theme', async () => {
  const {server} = await renderFeed();
  server.handlers['GET /feed'] = () => buildFeedPage(4, 3, 2, 1);
  server.handlers['GET /themes/2027-01'] = () => ({
    title: 'Things that grow',
    prompt: 'Leaves and roots.',
    coverUrl: null,
    dailyIdeas: [],
  });

  await act(async () =>
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
  );

  expect(await screen.findByLabelText(/^Drawing 4 by/)).toBeOnTheScreen();
  expect(await screen.findByText('Things that grow')).toBeOnTheScreen();
});

test('a visitor whose device time zone the server refuses still gets the feed', async () => {
  const services = await createTestServices({
    profile: null,
    handlers: {
      ...HANDLERS,
      'GET /feed': request =>
        request.url.includes('timeZone')
          ? createErrorResponse(422, 'validation_failed')
          : buildFeedPage(1),
    },
  });
  services.adapters.clock.setDeviceTimeZone('GMT+05:30');

  renderScreen(<FeedScreen />, services);

  expect(await screen.findByLabelText(/^Drawing 1 by/)).toBeOnTheScreen();
});
