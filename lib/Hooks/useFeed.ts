import type {DrawingResponse, FeedFilter} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {getMonth} from '../Helpers/dateHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useLocalDate, useViewerZone} from './useLocalDate';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';

export function useFeed(filter: FeedFilter): PagedQuery<DrawingResponse> {
  const {api} = useServices();
  const {timeZone} = useViewerZone();
  const localDate = useLocalDate();
  // A new day or month starts a new list.
  const period = {today: localDate, month: getMonth(localDate), all: ''}[
    filter
  ];
  return usePagedQuery({
    queryKey: [...queryKeys.drawingLists.feed(filter), period],
    fetchPage: cursor =>
      readData(api.GET('/feed', {params: {query: {filter, timeZone, cursor}}})),
  });
}
