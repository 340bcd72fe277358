// The browser tests render each library's web code. These render its phone code.
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {isWorkletFunction} from 'react-native-worklets';
import {ResumableZoom} from 'react-native-zoom-toolkit';
import App from '../App';
import {buildChallenge} from './support/challengeResponses';
import {buildDrawing} from './support/drawingResponses';
import {createFakeAdapters} from './support/fakeAdapters';
import {
  API_URL,
  createErrorResponse,
  installFakeServer,
} from './support/fakeServer';
import {installFakeWebSocket} from './support/fakeWebSocket';
import {setPlatform} from './support/platform';
import {MEMBER_PROFILE, storeSession} from './support/testServices';
import {buildToday} from './support/todayResponses';

// Lists set state from timers, which then run only inside `act`.
jest.useFakeTimers();

const buildPage = (...items) => ({items, nextCursor: null});

const HANDLERS = {
  'GET /challenges': () => buildPage(buildChallenge()),
  'GET /drawings/drawing-1': () => buildDrawing(),
  'GET /drawings/drawing-1/comments': () => buildPage(),
  'GET /feed': () => buildPage(buildDrawing()),
  'GET /me': () => MEMBER_PROFILE,
  'GET /me/notices/summary': () => ({unreadCount: 0, unreadPrizeWin: null}),
  'GET /me/today': () => buildToday(),
  'GET /themes/2027-01': () => createErrorResponse(404, 'not_found'),
  'GET /users/moss_ink': () => ({
    ...MEMBER_PROFILE,
    achievements: [],
    stats: {
      drawingCount: 1,
      currentStreak: 0,
      bestStreak: 0,
      completedMonthCount: 0,
      receivedLikeCount: 0,
    },
  }),
  'GET /users/moss_ink/drawings': () => buildPage(buildDrawing()),
};

async function renderApp() {
  const adapters = createFakeAdapters();
  installFakeServer(HANDLERS);
  installFakeWebSocket();
  await storeSession(adapters, MEMBER_PROFILE);
  render(<App adapters={adapters} apiUrl={API_URL} />);
}

async function pressButton(name) {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
}

/** Jest computes no layout, so this gives a size to each view that asks for one. */
function emitLayouts() {
  const layout = {x: 0, y: 0, width: 390, height: 600};
  screen.root
    .findAll(node => node.type === 'View' && node.props.onLayout)
    .forEach(view =>
      fireEvent(view, 'layout', {nativeEvent: {layout}, persist() {}}),
    );
}

/** A browser shows such text, and a phone does not. */
function findTextOutsideText() {
  return screen.root
    .findAll(node => node.type === 'View')
    .flatMap(view => view.children.filter(child => typeof child === 'string'));
}

let consoleError;

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
  consoleError.mockRestore();
});

test.each([
  ['Feed', /^After the rain by citrus_88/],
  ['Today', 'Wednesday 13 January, today, not posted yet'],
  ['Post', 'Pick from library'],
  ['Challenges', /^100 heads, 37 of 100/],
  ['Gallery', 'Drawings: 1'],
])('the %s tab shows its content', async (tabName, expectedLabel) => {
  await renderApp();

  await pressButton(tabName);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  expect(findTextOutsideText()).toEqual([]);
});

test("the image viewer's swipe handler can run on the UI thread", async () => {
  // Reanimated warns about the zoom library's dependency arrays.
  jest.spyOn(console, 'warn').mockImplementation();
  await renderApp();
  await pressButton(/^After the rain by/);
  await pressButton('View full screen');
  await screen.findByLabelText('Zoom');

  emitLayouts();

  const {onSwipe} = screen.UNSAFE_getByType(ResumableZoom).props;
  expect(isWorkletFunction(onSwipe)).toBe(true);
});

describe("Android's back button in a form with a draft", () => {
  const backListeners = new Set<() => boolean>();

  /** Android asks the newest listener first, and stops at one that returns true. */
  async function pressBack() {
    await act(async () => [...backListeners].findLast(listener => listener()));
  }

  beforeEach(async () => {
    setPlatform('android');
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_type, listener) => {
        backListeners.add(listener);
        return {remove: () => backListeners.delete(listener)};
      });
    await renderApp();
    await pressButton('Post');
    await pressButton('Pick from library');
    await screen.findByLabelText('Your drawing');
  });

  test('closes the form after a confirmation', async () => {
    await pressBack();
    await pressButton('Discard');

    expect(
      await screen.findByLabelText(/^After the rain by/),
    ).toBeOnTheScreen();
  });

  test('closes only the confirmation on a second press', async () => {
    await pressBack();
    await screen.findByText('Discard this drawing?');
    await pressBack();

    expect(screen.queryByText('Discard this drawing?')).toBeNull();
    expect(screen.getByLabelText('Your drawing')).toBeOnTheScreen();
  });
});
