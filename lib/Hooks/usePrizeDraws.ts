import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  EligibleMember,
  PrizeDrawMonth,
  PrizeDrawRequest,
  PrizeDrawResponse,
} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';

export function useDrawMonths(): PagedQuery<PrizeDrawMonth> {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: queryKeys.admin('drawMonths'),
    fetchPage: cursor =>
      readData(api.GET('/admin/draws', {params: {query: {cursor}}})),
  });
}

export function usePrizeDraw(
  month: string | undefined,
): UseQueryResult<PrizeDrawResponse> {
  const {api} = useServices();
  return useQuery({
    queryKey: queryKeys.admin('draw', month ?? ''),
    queryFn: month
      ? () =>
          readData(api.GET('/admin/draws/{month}', {params: {path: {month}}}))
      : skipToken,
  });
}

export function useEligibleMembers(month: string): PagedQuery<EligibleMember> {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: queryKeys.admin('eligibleMembers', month),
    fetchPage: cursor =>
      readData(
        api.GET('/admin/draws/{month}/eligible-members', {
          params: {path: {month}, query: {cursor}},
        }),
      ),
  });
}

export function useRunDraw(): UseMutationResult<
  PrizeDrawResponse,
  Error,
  PrizeDrawRequest
> {
  const {api, dialogs, queryClient} = useServices();
  return useMutation({
    mutationFn: body => readData(api.POST('/admin/draws', {body})),
    onSuccess(draw) {
      queryClient.setQueryData(queryKeys.admin('draw', draw.month), draw);
      dialogs.showToast("Drawn! We've told the winners.");
    },
    onError: error => dialogs.showError(error),
    // After a failure, the draw may exist all the same: a lost response, or another admin's call.
    onSettled() {
      queryClient.invalidateQueries({queryKey: queryKeys.admin()});
      queryClient.invalidateQueries({queryKey: queryKeys.prizeDraws.all});
    },
  });
}
