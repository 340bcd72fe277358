import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import DrawingScreen from '../../../../components/Screens/Drawing/DrawingScreen';
import {queryKeys} from '../../../../lib/Helpers/queryKeyHelper';
import {setCachedItems} from '../../../support/cachedLists';
import {createDeferredHandler} from '../../../support/deferredHandler';
import {ARTIST, buildDrawing} from '../../../support/drawingResponses';
import {API_URL, createErrorResponse} from '../../../support/fakeServer';
import {renderScreen} from '../../../support/renderScreen';
import {
  createTestServices,
  MEMBER_PROFILE,
} from '../../../support/testServices';

const SEND_ROUTE = 'POST /drawings/drawing-1/comments';

function buildComment(author = MEMBER_PROFILE) {
  return {
    id: 'comment-1',
    body: 'nice lines',
    status: 'visible',
    createdAt: '2027-01-13T10:00:00Z',
    author,
  };
}

/** Opens a drawing that the feed has cached. Its detail request stays unanswered. */
async function renderDrawing({drawing = buildDrawing(), comments = []} = {}) {
  const detailHandler = createDeferredHandler();
  const sendHandler = createDeferredHandler();
  const services = await createTestServices({
    handlers: {
      'GET /drawings/drawing-1': detailHandler.handleRequest,
      'GET /drawings/drawing-1/comments': () => ({
        items: comments,
        nextCursor: null,
      }),
      [SEND_ROUTE]: sendHandler.handleRequest,
    },
  });
  setCachedItems(services, queryKeys.drawingLists.feed('all'), [drawing]);
  const {onNavigate} = renderScreen(
    <DrawingScreen route={{params: {drawingId: drawing.id}}} />,
    services,
  );
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(1));
  return {...services, detailHandler, onNavigate, sendHandler};
}

async function pressButton(name) {
  const button = await screen.findByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
  });
}

async function typeComment(text) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Comment'), text),
  );
}

async function sendComment(text) {
  await typeComment(text);
  await pressButton('Send comment');
}

test('shows the cached list entry before the server answers', async () => {
  await renderDrawing();

  expect(screen.getByText('After the rain')).toBeOnTheScreen();
});

test('replaces a cached drawing that is gone with "Not found"', async () => {
  const {detailHandler} = await renderDrawing();

  await detailHandler.sendResponse(createErrorResponse(404, 'not_found'));

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('marks a removed drawing and offers no composer', async () => {
  await renderDrawing({
    drawing: buildDrawing({status: 'removed', artist: MEMBER_PROFILE}),
  });

  expect(screen.getByText('Removed')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Comment')).toBeNull();
});

test('shares the public page', async () => {
  const {adapters} = await renderDrawing();

  await pressButton('Share');

  expect(adapters.sharing.shareUrl).toHaveBeenCalledWith(
    `${API_URL}/d/drawing-1`,
    'After the rain by citrus_88',
  );
});

describe('the composer', () => {
  test.each([
    ['Write a comment first.', ' \n '],
    ['Too long by 1 character.', '🎨'.repeat(501)],
  ])('shows "%s" and sends nothing', async (expectedMessage, text) => {
    const {server} = await renderDrawing();

    await sendComment(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(server.getRequests(SEND_ROUTE)).toHaveLength(0);
  });

  test('keeps the text and shows the cause when sending fails', async () => {
    const {sendHandler} = await renderDrawing();
    await sendComment('nice lines');

    await sendHandler.sendResponse(createErrorResponse(429, 'rate_limited'));

    expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('nice lines');
  });

  test('keeps only the text that was typed while sending', async () => {
    const {sendHandler} = await renderDrawing();
    await sendComment('nice lines');
    await typeComment('nice linesAnd colours');

    await sendHandler.sendResponse(buildComment());

    expect(await screen.findByDisplayValue('And colours')).toBeOnTheScreen();
  });

  test('sends once for a double tap', async () => {
    const {server} = await renderDrawing();

    await sendComment('nice lines');
    await pressButton('Send comment');

    expect(server.getRequests(SEND_ROUTE)).toHaveLength(1);
  });

  test('keeps the text but cannot send offline', async () => {
    const {adapters} = await renderDrawing();
    await typeComment('nice lines');

    act(() => adapters.network.setConnected(false));

    expect(screen.getByLabelText('Send comment')).toBeDisabled();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('nice lines');
  });
});

describe("a comment's menu", () => {
  test.each([
    ['its author', MEMBER_PROFILE, ARTIST, ['Delete']],
    [
      'the artist',
      ARTIST,
      MEMBER_PROFILE,
      ['Report', 'Block citrus_88', 'Delete'],
    ],
    ['another member', ARTIST, ARTIST, ['Report', 'Block citrus_88']],
  ])(
    'lists the actions for %s',
    async (_viewer, author, artist, expectedLabels) => {
      await renderDrawing({
        drawing: buildDrawing({artist}),
        comments: [buildComment(author)],
      });

      await pressButton(`Options for ${author.handle}'s comment`);

      const labels = screen
        .getAllByText(/^(Report|Block|Delete)/)
        .map(text => text.props.children);
      expect(labels).toEqual(expectedLabels);
    },
  );

  test('reports that comment', async () => {
    const {onNavigate} = await renderDrawing({
      comments: [buildComment(ARTIST)],
    });

    await pressButton("Options for citrus_88's comment");
    await pressButton('Report');

    expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
      name: 'Report',
      params: {targetType: 'comment', targetId: 'comment-1'},
    });
  });
});
