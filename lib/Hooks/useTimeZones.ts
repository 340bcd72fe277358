import type {TimeZoneResponse} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';

export function useTimeZones(): PagedQuery<TimeZoneResponse> {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: queryKeys.timeZones,
    fetchPage: () => readData(api.GET('/time-zones')),
  });
}
