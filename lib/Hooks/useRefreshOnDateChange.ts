import {useEffect, useRef} from 'react';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useLocalDate} from './useLocalDate';
import {useServices} from './useServices';

/** Refreshes the queries that contain a streak, since a streak can end at midnight. */
export function useRefreshOnDateChange(): void {
  const {queryClient} = useServices();
  const localDate = useLocalDate();
  const previousDate = useRef(localDate);

  useEffect(() => {
    if (previousDate.current !== localDate) {
      previousDate.current = localDate;
      queryClient.invalidateQueries({queryKey: queryKeys.progress.all});
      queryClient.invalidateQueries({queryKey: queryKeys.galleries.all});
    }
  }, [localDate, queryClient]);
}
