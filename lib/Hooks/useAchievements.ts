import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {AchievementProgress} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useRefetchOnDateChange} from './useRefetchOnDateChange';
import {useServices} from './useServices';

export function useAchievements(): UseQueryResult<AchievementProgress[]> {
  const {api} = useServices();
  const query = useQuery({
    queryKey: queryKeys.progress.achievements,
    queryFn: async () => (await readData(api.GET('/achievements'))).items,
  });
  useRefetchOnDateChange(query.refetch);
  return query;
}
