import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useRef} from 'react';
import {useStore} from 'zustand';
import type {OwnProfile} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import type {Tokens} from '../Services/sessionService';
import {useProfileMutation} from './useProfile';
import {useServices} from './useServices';

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const {api} = useServices();
  return useMutation({
    mutationFn: email =>
      readData(api.POST('/auth/request-code', {body: {email}})),
  });
}

export function useVerifyCode(
  email: string,
): UseMutationResult<void, Error, string> {
  const {api, session} = useServices();
  // A code works once, so a retry after a failed profile request reuses its tokens.
  const tokens = useRef<Tokens>(null);
  return useMutation({
    async mutationFn(code) {
      tokens.current ??= await readData(
        api.POST('/auth/verify', {body: {email, code}}),
      );
      await session.signIn(tokens.current);
    },
  });
}

export function useChooseHandle(): UseMutationResult<
  OwnProfile,
  Error,
  {handle: string; timeZone: string}
> {
  const {api} = useServices();
  return useProfileMutation(async body => {
    const call = api.POST('/me/handle', {body});
    // An earlier attempt can succeed although its response is lost.
    const isAlreadySet = (await call).error?.code === 'handle_already_set';
    return readData(isAlreadySet ? api.GET('/me') : call);
  });
}

/** True for a signed-in account that has not chosen its handle. */
export function useNeedsHandle(): boolean {
  return useStore(
    useServices().session.store,
    state => state.session?.profile.handle === null,
  );
}
