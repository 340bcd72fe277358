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
import {readData} from '../Apis/httpClient';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {CHALLENGE_LIST_KEYS} from './useChallenges';
import {useServices} from './useServices';

export type ChallengeMutation<Variables> = UseMutationResult<
  ChallengeResponse,
  Error,
  Variables
>;

async function refreshLists(queryClient: QueryClient): Promise<void> {
  await Promise.all(
    CHALLENGE_LIST_KEYS.map(queryKey =>
      queryClient.invalidateQueries({queryKey}),
    ),
  );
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
      refreshLists(queryClient);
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
    onSuccess: () => refreshLists(queryClient),
  });
}
