import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {
  ChallengeCreation,
  ChallengeResponse,
  ChallengeUpdate,
} from '../../types/ApiSchema';
import type {PagedData} from '../../types/Paging';
import {readData} from '../Apis/httpClient';
import {STATUSES_BY_FILTER} from '../Helpers/challengeHelper';
import {ignoreNotFound} from '../Helpers/errorHelper';
import {removeItems, replaceItem} from '../Helpers/pagingHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useIdempotentRequest} from './useIdempotentRequest';
import {useServices} from './useServices';

export type ChallengeMutation<Variables> = UseMutationResult<
  ChallengeResponse,
  Error,
  Variables
>;

/** Shows the change in each cached list at once, then refetches. Null means deleted. */
function updateLists(
  queryClient: QueryClient,
  challengeId: string,
  challenge: ChallengeResponse | null,
): void {
  for (const [filter, statuses] of Object.entries(STATUSES_BY_FILTER)) {
    const queryKey = queryKeys.challenges.list(filter);
    queryClient.setQueryData<PagedData<ChallengeResponse>>(queryKey, list =>
      challenge && statuses.includes(challenge.status)
        ? replaceItem(list, challenge)
        : removeItems(list, ({id}) => id === challengeId),
    );
    queryClient.invalidateQueries({queryKey});
  }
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
  const createChallenge = useIdempotentRequest((body: ChallengeCreation) =>
    readData(api.POST('/challenges', {body})),
  );
  return useChallengeMutation(createChallenge);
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
      readData(api.DELETE('/challenges/{challenge_id}', {params})).catch(
        ignoreNotFound,
      ),
    onSuccess: () => updateLists(queryClient, challengeId, null),
  });
}
