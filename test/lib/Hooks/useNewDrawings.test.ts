import {act, renderHook} from '@testing-library/react-native';
import {useNewDrawings} from '../../../lib/Hooks/useNewDrawings';
import {ARTIST, buildDrawing} from '../../support/drawingResponses';
import {installFakeWebSocket} from '../../support/fakeWebSocket';
import {createWrapper} from '../../support/renderScreen';
import {createTestServices, MEMBER_PROFILE} from '../../support/testServices';

const CREATED_EVENT = {
  type: 'drawing_created',
  drawingId: 'new-drawing',
  artistId: ARTIST.id,
  localDate: '2027-01-13',
  isThemePost: true,
};

async function hasNewDrawingsAfter(filter, ...events) {
  const sockets = installFakeWebSocket();
  const services = await createTestServices();
  const stopUpdates = services.liveUpdates.startUpdates();
  const {result} = renderHook(() => useNewDrawings(filter, [buildDrawing()]), {
    wrapper: createWrapper(services),
  });
  act(() => events.forEach(event => sockets[0].emitMessage(event)));
  stopUpdates();
  return result.current.hasNewDrawings;
}

test.each([
  ['today', {}, true],
  ['today', {localDate: '2027-01-12'}, false],
  ['today', {isThemePost: false}, false],
  ['month', {localDate: '2027-01-12'}, true],
  ['month', {localDate: '2026-12-31'}, false],
  ['month', {isThemePost: false}, false],
  ['all', {isThemePost: false}, true],
])('filter %s with a post of %j: %s', async (filter, overrides, expected) => {
  const event = {...CREATED_EVENT, ...overrides};

  expect(await hasNewDrawingsAfter(filter, event)).toBe(expected);
});

test('ignores a drawing that is already listed', async () => {
  const event = {...CREATED_EVENT, drawingId: buildDrawing().id};

  expect(await hasNewDrawingsAfter('all', event)).toBe(false);
});

test("ignores the member's own drawing", async () => {
  const event = {...CREATED_EVENT, artistId: MEMBER_PROFILE.id};

  expect(await hasNewDrawingsAfter('all', event)).toBe(false);
});

test('ignores a drawing that was hidden since', async () => {
  const hiddenEvent = {...CREATED_EVENT, type: 'drawing_hidden'};

  expect(await hasNewDrawingsAfter('all', CREATED_EVENT, hiddenEvent)).toBe(
    false,
  );
});
