import {renderHook, waitFor} from '@testing-library/react-native';
import {useChallenge, useChallenges} from '../../../lib/Hooks/useChallenges';
import {buildChallenge} from '../../support/challengeResponses';
import {createWrapper} from '../../support/renderScreen';
import {createTestServices} from '../../support/testServices';

const FIRST_CHALLENGE = buildChallenge({id: 'first'});
const SECOND_CHALLENGE = buildChallenge({id: 'second'});

function getChallengePage(request) {
  return new URL(request.url).searchParams.has('cursor')
    ? {items: [SECOND_CHALLENGE], nextCursor: null}
    : {items: [FIRST_CHALLENGE], nextCursor: 'page-2'};
}

async function loadChallenges(filter) {
  const wrapper = createWrapper(
    await createTestServices({handlers: {'GET /challenges': getChallengePage}}),
  );
  const {result} = renderHook(() => useChallenges(filter), {wrapper});
  await waitFor(() => expect(result.current.items).toBeDefined());
  return {query: result.current, wrapper};
}

test('every page of challenges in progress loads at once', async () => {
  const {query} = await loadChallenges('inProgress');

  expect(query.items).toEqual([FIRST_CHALLENGE, SECOND_CHALLENGE]);
});

test('archived challenges load one page at a time', async () => {
  const {query} = await loadChallenges('archived');

  expect(query).toMatchObject({items: [FIRST_CHALLENGE], hasNextPage: true});
});

test('a listed challenge opens although its own request fails', async () => {
  const {wrapper} = await loadChallenges('inProgress');

  const {result} = renderHook(() => useChallenge('second'), {wrapper});

  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(result.current.data).toEqual(SECOND_CHALLENGE);
});
