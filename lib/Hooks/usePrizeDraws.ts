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
  PrizeDrawOverview,
  PrizeDrawRequest,
  PrizeDrawResponse,
} from '../../types/ApiSchema';
import type {QueryDefinition} from '../../types/Queries';
import {readData} from '../Apis/httpClient';
import {getMonth} from '../Helpers/dateHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useLocalDate} from './useLocalDate';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';

export function usePrizeDrawOverviewOptions(): QueryDefinition<PrizeDrawOverview> {
  const {api} = useServices();
  return {
    queryKey: queryKeys.prizeDraws.detail(getMonth(useLocalDate())),
    queryFn: () => readData(api.GET('/me/prize-draw')),
  };
}

/** Returns the prize of the member's current month and the latest winners. */
export function usePrizeDrawOverview(): UseQueryResult<PrizeDrawOverview> {
  return useQuery(usePrizeDrawOverviewOptions());
}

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
