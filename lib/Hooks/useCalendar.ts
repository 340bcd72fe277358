import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {CalendarResponse} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useServices} from './useServices';

export function useCalendar(month: string): UseQueryResult<CalendarResponse> {
  const {api} = useServices();
  return useQuery({
    queryKey: queryKeys.progress.calendar(month),
    queryFn: () =>
      readData(api.GET('/me/calendar/{month}', {params: {path: {month}}})),
  });
}
