import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useLocalDate} from './useLocalDate';

/** Refetches a query that contains a streak, since a streak can end at midnight. */
export function useRefetchOnDateChange(
  refetch: UseQueryResult['refetch'],
): void {
  const localDate = useLocalDate();
  const previousDate = useRef(localDate);
  useEffect(() => {
    if (previousDate.current !== localDate) {
      previousDate.current = localDate;
      refetch();
    }
  }, [localDate, refetch]);
}
