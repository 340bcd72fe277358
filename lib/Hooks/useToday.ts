import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {TodayResponse} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {rollOverToday} from '../Helpers/rolloverHelper';
import {useLocalDate} from './useLocalDate';
import {useQueuedThemeDates} from './useQueuedUploads';
import {useServices} from './useServices';
import {useViewer} from './useViewer';

/** Returns the member's progress on their current date, offline too. A visitor gets no data. */
export function useToday(): UseQueryResult<TodayResponse> {
  const {api} = useServices();
  const localDate = useLocalDate();
  const queuedDates = useQueuedThemeDates();

  return useQuery({
    queryKey: queryKeys.progress.today,
    queryFn: () => readData(api.GET('/me/today')),
    enabled: useViewer() !== null,
    select: useCallback(
      (saved: TodayResponse) => rollOverToday(saved, localDate, queuedDates),
      [localDate, queuedDates],
    ),
  });
}

/** Returns a function that refetches today and the calendar's earlier months. */
export function useProgressRefresh(): () => Promise<void> {
  const {queryClient} = useServices();
  return () =>
    queryClient.invalidateQueries({queryKey: queryKeys.progress.all});
}
