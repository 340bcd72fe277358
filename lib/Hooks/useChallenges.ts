import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {ChallengeResponse, DrawingResponse} from '../../types/ApiSchema';
import type {Page, PagedData} from '../../types/Paging';
import {readData} from '../Apis/httpClient';
import {
  type ChallengeFilter,
  STATUSES_BY_FILTER,
} from '../Helpers/challengeHelper';
import {listItems} from '../Helpers/pagingHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';
import {useViewer} from './useViewer';

type ChallengePage = Page<ChallengeResponse>;

const CHALLENGE_LIST_KEYS = Object.keys(STATUSES_BY_FILTER).map(
  queryKeys.challenges.list,
);

/** Lists the member's challenges. Those in progress load at once, since a post can count for any. */
export function useChallenges(
  filter: ChallengeFilter = 'inProgress',
): PagedQuery<ChallengeResponse> {
  const {api} = useServices();

  async function fetchPage(cursor: string | undefined): Promise<ChallengePage> {
    const query = {status: STATUSES_BY_FILTER[filter], cursor};
    const page = await readData(api.GET('/challenges', {params: {query}}));
    if (filter !== 'inProgress' || !page.nextCursor) {
      return page;
    }
    const {items} = await fetchPage(page.nextCursor);
    return {items: [...page.items, ...items], nextCursor: null};
  }

  return usePagedQuery({
    queryKey: queryKeys.challenges.list(filter),
    fetchPage,
    enabled: useViewer() !== null,
  });
}

/** Starts from a list's copy of the challenge, so that it opens at once and offline. */
export function useChallenge(
  challengeId: string,
): UseQueryResult<ChallengeResponse> {
  const {api, queryClient} = useServices();
  return useQuery({
    queryKey: queryKeys.challenges.detail(challengeId),
    queryFn: () =>
      readData(
        api.GET('/challenges/{challenge_id}', {
          params: {path: {challenge_id: challengeId}},
        }),
      ),
    initialData: () =>
      CHALLENGE_LIST_KEYS.flatMap(queryKey =>
        listItems(
          queryClient.getQueryData<PagedData<ChallengeResponse>>(queryKey),
        ),
      ).find(challenge => challenge.id === challengeId),
    initialDataUpdatedAt: 0,
  });
}

/** Returns a challenge that the screen underneath has already loaded. */
export function useCachedChallenge(challengeId: string): ChallengeResponse {
  const {data} = useChallenge(challengeId);
  if (!data) {
    throw new Error(`No cached challenge for challengeId=${challengeId}`);
  }
  return data;
}

export function useChallengeDrawings(
  challengeId: string,
): PagedQuery<DrawingResponse> {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: queryKeys.drawingLists.challenge(challengeId),
    fetchPage: cursor =>
      readData(
        api.GET('/challenges/{challenge_id}/drawings', {
          params: {path: {challenge_id: challengeId}, query: {cursor}},
        }),
      ),
  });
}
