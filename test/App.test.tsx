import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../App';
import {APP_LINKS} from '../lib/Helpers/deepLinkHelper';
import {queryKeys} from '../lib/Helpers/queryKeyHelper';
import {buildDrawing} from './support/drawingResponses';
import {createFakeAdapters} from './support/fakeAdapters';
import {
  API_URL,
  createErrorResponse,
  installFakeServer,
} from './support/fakeServer';
import {installFakeWebSocket} from './support/fakeWebSocket';
import {
  createTestServices,
  MEMBER_PROFILE,
  storeSession,
} from './support/testServices';

// Lists set state from timers, which then run only inside `act`.
jest.useFakeTimers();

const DRAWING_LINK = 'sketchtally://d/drawing-1';
const DRAWING_ROUTE = 'GET /drawings/drawing-1';
const FEED_TEXT = 'This month';

let adapters;
let handlers;

beforeEach(() => {
  adapters = createFakeAdapters();
  handlers = {[DRAWING_ROUTE]: () => buildDrawing()};
  installFakeWebSocket();
});

async function launchApp() {
  installFakeServer(handlers);
  render(<App adapters={adapters} apiUrl={API_URL} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

describe('a cold start', () => {
  test('from a link opens its screen over the feed', async () => {
    adapters.linking.getInitialUrl.mockResolvedValue(DRAWING_LINK);
    await launchApp();
    await screen.findByText('After the rain');

    fireEvent.press(screen.getByLabelText('Back'));

    expect(await screen.findByText(FEED_TEXT)).toBeOnTheScreen();
  });

  test('from a reminder opens Post drawing', async () => {
    await storeSession(adapters, MEMBER_PROFILE);
    adapters.notifications.getInitialUrl.mockResolvedValue(APP_LINKS.post);

    await launchApp();

    expect(await screen.findByText('Pick from library')).toBeOnTheScreen();
  });

  test('from a reminder opens sign-in for a visitor', async () => {
    adapters.notifications.getInitialUrl.mockResolvedValue(APP_LINKS.post);

    await launchApp();

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  test('with a refresh token that the server refuses opens sign-in', async () => {
    await storeSession(adapters, MEMBER_PROFILE);
    handlers['GET /me'] = () => createErrorResponse(401, 'unauthorized');
    handlers['POST /auth/refresh'] = handlers['GET /me'];

    await launchApp();

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    expect(screen.getByText(/Your drawings are safe/)).toBeOnTheScreen();
  });
});

describe('the error screen leads back to the feed', () => {
  let consoleError;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => consoleError.mockRestore());

  async function storeMalformedCache() {
    const {queryClient} = await createTestServices({adapters});
    queryClient.setQueryData(queryKeys.themes.detail('2027-01'), {});
    await jest.advanceTimersByTimeAsync(2000);
  }

  function linkToMalformedDrawing() {
    adapters.linking.getInitialUrl.mockResolvedValue(DRAWING_LINK);
    handlers[DRAWING_ROUTE] = () => ({});
  }

  function failFirstStorageRead() {
    jest
      .spyOn(adapters.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('I/O error'));
  }

  test.each([
    ['a cache of valid JSON in the wrong shape', storeMalformedCache],
    ['a launch link whose screen fails to render', linkToMalformedDrawing],
    ['a failed read of the session', failFirstStorageRead],
  ])('after %s', async (_name, arrangeFault) => {
    await arrangeFault();
    await launchApp();

    fireEvent.press(await screen.findByText('Back to the feed'));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByText(FEED_TEXT)).toBeOnTheScreen();
  });
});
