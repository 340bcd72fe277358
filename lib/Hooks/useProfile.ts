import {
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';
import type {OwnProfile, paths} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useServices} from './useServices';
import {useViewer} from './useViewer';

type ProfileChanges =
  paths['/me']['patch']['requestBody']['content']['application/json'];

/** Keeps the session's copy of the profile current. */
export function useProfileSync(): void {
  const {api, session} = useServices();
  useQuery({
    queryKey: queryKeys.profile,
    async queryFn({signal}) {
      const profile = await readData(api.GET('/me'));
      if (!signal.aborted) {
        await session.updateProfile(profile);
      }
      return profile.id;
    },
    enabled: useViewer() !== null,
  });
}

/** Runs a request that returns the changed profile, and stores it in the session. */
export function useProfileMutation<Variables>(
  sendChange: (variables: Variables) => Promise<OwnProfile>,
): UseMutationResult<OwnProfile, Error, Variables> {
  const {queryClient, session} = useServices();
  return useMutation({
    mutationFn: sendChange,
    async onSuccess(profile) {
      await queryClient.cancelQueries({queryKey: queryKeys.profile});
      await session.updateProfile(profile);
    },
  });
}

export function useUpdateProfile(): UseMutationResult<
  OwnProfile,
  Error,
  ProfileChanges
> {
  const {api} = useServices();
  return useProfileMutation(body => readData(api.PATCH('/me', {body})));
}
