import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {PrizeDrawOverview} from '../../types/ApiSchema';
import type {QueryDefinition} from '../../types/Queries';
import {readData} from '../Apis/httpClient';
import {getMonth} from '../Helpers/dateHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useLocalDate} from './useLocalDate';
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
