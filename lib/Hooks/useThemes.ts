import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {DrawingResponse, ThemeResponse} from '../../types/ApiSchema';
import type {PagedData} from '../../types/Paging';
import {readData} from '../Apis/httpClient';
import {hasErrorCode} from '../Helpers/errorHelper';
import {listItems} from '../Helpers/pagingHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {
  type PagedQuery,
  type PagedQueryOptions,
  usePagedQuery,
} from './usePagedQuery';
import {useServices} from './useServices';

/** Returns the theme of `month`. Its data is null for a free-draw month. */
export function useTheme(month: string): UseQueryResult<ThemeResponse | null> {
  const {api, queryClient} = useServices();
  return useQuery<ThemeResponse | null>({
    queryKey: queryKeys.themes.detail(month),
    async queryFn() {
      try {
        return await readData(
          api.GET('/themes/{month}', {params: {path: {month}}}),
        );
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          return null;
        }
        throw error;
      }
    },
    placeholderData: () =>
      listItems(
        queryClient.getQueryData<PagedData<ThemeResponse>>(
          queryKeys.themes.list,
        ),
      ).find(theme => theme.month === month),
  });
}

export function useThemesOptions(): PagedQueryOptions<ThemeResponse> {
  const {api} = useServices();
  return {
    queryKey: queryKeys.themes.list,
    fetchPage: cursor =>
      readData(api.GET('/themes', {params: {query: {cursor}}})),
  };
}

/** Returns the themes of the months that have begun, newest first. */
export function useThemes(): PagedQuery<ThemeResponse> {
  return usePagedQuery(useThemesOptions());
}

export function useThemeDrawings(month: string): PagedQuery<DrawingResponse> {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: queryKeys.drawingLists.theme(month),
    fetchPage: cursor =>
      readData(
        api.GET('/themes/{month}/drawings', {
          params: {path: {month}, query: {cursor}},
        }),
      ),
  });
}
