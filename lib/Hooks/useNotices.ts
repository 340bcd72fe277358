import {
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';
import type {NoticeResponse, NoticeSummary} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {refreshQueries} from '../Services/queryRefreshService';
import {
  type PagedQuery,
  type PagedQueryOptions,
  usePagedQuery,
} from './usePagedQuery';
import {useServices} from './useServices';
import {useViewer} from './useViewer';

export function useNoticesOptions(): PagedQueryOptions<NoticeResponse> {
  const {api} = useServices();
  return {
    queryKey: queryKeys.notices.list,
    fetchPage: cursor =>
      readData(api.GET('/me/notices', {params: {query: {cursor}}})),
    staleTime: 0,
  };
}

export function useNotices(): PagedQuery<NoticeResponse> {
  return usePagedQuery(useNoticesOptions());
}

/** Returns undefined for a visitor, and until the summary has loaded. */
export function useNoticeSummary(): NoticeSummary | undefined {
  const {api} = useServices();
  const isMember = useViewer() !== null;
  const {data} = useQuery({
    queryKey: queryKeys.notices.summary,
    queryFn: () => readData(api.GET('/me/notices/summary')),
    enabled: isMember,
  });
  return isMember ? data : undefined;
}

function useNoticeMutation(
  sendChange: (value: string) => Promise<unknown>,
): UseMutationResult<unknown, Error, string> {
  const {queryClient} = useServices();
  return useMutation({
    mutationFn: sendChange,
    onSuccess: () => refreshQueries(queryClient, queryKeys.notices.all),
  });
}

/** The mutation takes a notice's `id`. */
export function useMarkNoticeRead(): UseMutationResult<unknown, Error, string> {
  const {api} = useServices();
  return useNoticeMutation(noticeId =>
    readData(
      api.POST('/me/notices/{notice_id}/read', {
        params: {path: {notice_id: noticeId}},
      }),
    ),
  );
}

/** The mutation takes the `createdAt` of the newest notice to mark. */
export function useMarkNoticesRead(): UseMutationResult<
  unknown,
  Error,
  string
> {
  const {api} = useServices();
  return useNoticeMutation(until =>
    readData(api.POST('/me/notices/read', {body: {until}})),
  );
}
