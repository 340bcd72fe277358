import {
  type InfiniteData,
  type QueryClient,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {
  ChallengeCreation,
  ChallengeResponse,
  ChallengeUpdate,
} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {STATUSES_BY_FILTER} from '../Helpers/challengeHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import type {ChallengePage} from './useChallenges';
import {useServices} from './useServices';

export type ChallengeMutation<Variables> = UseMutationResult<
  ChallengeResponse,
  Error,
  Variables
>;

/** Shows the change in each cached list at once, then refetches. Null means deleted. */
async function updateLists(
  queryClient: QueryClient,
  challengeId: string,
  challenge: ChallengeResponse | null,
): Promise<void> {
  const refetches = Object.entries(STATUSES_BY_FILTER).map(
    ([filter, statuses]) => {
      const queryKey = queryKeys.challenges.list(filter);
      const replacement =
        challenge && statuses.includes(challenge.status) ? [challenge] : [];
      const updatePage = (page: ChallengePage) => ({
        ...page,
        items: page.items.flatMap(item =>
          item.id === challengeId ? replacement : item,
        ),
      });
      queryClient.setQueryData<InfiniteData<ChallengePage>>(
        queryKey,
        data => data && {...data, pages: data.pages.map(updatePage)},
      );
      return queryClient.invalidateQueries({queryKey});
    },
  );
  await Promise.all(refetches);
}

function useChallengeMutation<Variables>(
  sendChange: (variables: Variables) => Promise<ChallengeResponse>,
): ChallengeMutation<Variables> {
  const {queryClient} = useServices();
  return useMutation({
    mutationFn: sendChange,
    async onSuccess(challenge) {
      const queryKey = queryKeys.challenges.detail(challenge.id);
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData(queryKey, challenge);
      updateLists(queryClient, challenge.id, challenge);
      if (challenge.status === 'completed') {
        // Lowering the target can earn an achievement.
        queryClient.invalidateQueries({queryKey: queryKeys.progress.all});
        queryClient.invalidateQueries({queryKey: queryKeys.galleries.all});
      }
    },
  });
}

export function useCreateChallenge(): ChallengeMutation<ChallengeCreation> {
  const {api} = useServices();
  return useChallengeMutation(body =>
    readData(api.POST('/challenges', {body})),
  );
}

export function useUpdateChallenge(
  challengeId: string,
): ChallengeMutation<ChallengeUpdate> {
  const {api} = useServices();
  const params = {path: {challenge_id: challengeId}};
  return useChallengeMutation(body =>
    readData(api.PATCH('/challenges/{challenge_id}', {params, body})),
  );
}

export function useDeleteChallenge(
  challengeId: string,
): UseMutationResult<unknown, Error, void> {
  const {api, queryClient} = useServices();
  const params = {path: {challenge_id: challengeId}};
  return useMutation({
    mutationFn: () =>
      readData(api.DELETE('/challenges/{challenge_id}', {params})),
    onSuccess: () => updateLists(queryClient, challengeId, null),
  });
}
