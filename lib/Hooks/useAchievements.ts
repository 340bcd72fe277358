import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {AchievementProgress} from '../../types/ApiSchema';
import type {QueryDefinition} from '../../types/Queries';
import {readData} from '../Apis/httpClient';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useServices} from './useServices';

export function useAchievementsOptions(): QueryDefinition<
  AchievementProgress[]
> {
  const {api} = useServices();
  return {
    queryKey: queryKeys.progress.achievements,
    queryFn: async () => (await readData(api.GET('/achievements'))).items,
  };
}

export function useAchievements(): UseQueryResult<AchievementProgress[]> {
  return useQuery(useAchievementsOptions());
}
