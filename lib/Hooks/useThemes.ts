import {
  type InfiniteData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {DrawingResponse, ThemeResponse} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {hasErrorCode} from '../Helpers/errorHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {type Page, type PagedQuery, usePagedQuery} from './usePagedQuery';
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
      queryClient
        .getQueryData<InfiniteData<Page<ThemeResponse>>>(queryKeys.themes.list)
        ?.pages.flatMap(page => page.items)
        .find(theme => theme.month === month),
  });
}

/** Returns the themes of the months that have begun, newest first. */
export function useThemes(): PagedQuery<ThemeResponse> {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: queryKeys.themes.list,
    fetchPage: cursor =>
      readData(api.GET('/themes', {params: {query: {cursor}}})),
  });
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
