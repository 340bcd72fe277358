import type {DrawingResponse, FeedFilter} from '../../types/ApiSchema';
import type {Page} from '../../types/Paging';
import {readData} from '../Apis/httpClient';
import {getMonth} from '../Helpers/dateHelper';
import {hasErrorCode} from '../Helpers/errorHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useLocalDate, useViewerZone} from './useLocalDate';
import {
  type PagedQuery,
  type PagedQueryOptions,
  usePagedQuery,
} from './usePagedQuery';
import {useServices} from './useServices';

export function useFeedOptions(
  filter: FeedFilter,
): PagedQueryOptions<DrawingResponse> {
  const {api} = useServices();
  const {timeZone} = useViewerZone();
  const localDate = useLocalDate();
  // A new day or month starts a new list.
  const periods = {today: localDate, month: getMonth(localDate), all: ''};

  async function fetchPage(cursor?: string): Promise<Page<DrawingResponse>> {
    try {
      return await readData(
        api.GET('/feed', {params: {query: {filter, cursor, timeZone}}}),
      );
    } catch (error) {
      if (!hasErrorCode(error, 'validation_failed')) {
        throw error;
      }
      // The server does not know the device's `timeZone`. Without one it uses UTC.
      return readData(api.GET('/feed', {params: {query: {filter, cursor}}}));
    }
  }

  return {
    queryKey: [...queryKeys.drawingLists.feed(filter), periods[filter]],
    fetchPage,
  };
}

export function useFeed(filter: FeedFilter): PagedQuery<DrawingResponse> {
  return usePagedQuery(useFeedOptions(filter));
}
