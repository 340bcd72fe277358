import type {DrawingResponse, FeedFilter} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {getMonth} from '../Helpers/dateHelper';
import {hasErrorCode} from '../Helpers/errorHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useLocalDate, useViewerZone} from './useLocalDate';
import {type Page, type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';

export function useFeed(filter: FeedFilter): PagedQuery<DrawingResponse> {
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

  return usePagedQuery({
    queryKey: [...queryKeys.drawingLists.feed(filter), periods[filter]],
    fetchPage,
  });
}
