import {type InfiniteData, useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import type {CommentResponse} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {appendComment, excludeComment} from '../Helpers/commentHelper';
import {ignoreNotFound} from '../Helpers/errorHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {refreshQueries} from '../Services/queryRefreshService';
import {type Page, type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';

type CommentPages = Page<CommentResponse>[];

interface Comments {
  query: PagedQuery<CommentResponse>;
  /** Comments sent from this screen whose page has not loaded yet. */
  unpagedComments: CommentResponse[];
  sendComment(body: string): Promise<unknown>;
  deleteComment(commentId: string): void;
}

export function useComments(drawingId: string): Comments {
  const {api, dialogs, queryClient} = useServices();
  const [sentComments, setSentComments] = useState<CommentResponse[]>([]);
  const queryKey = queryKeys.comments.list(drawingId);
  const path = {drawing_id: drawingId};
  const query = usePagedQuery({
    queryKey,
    fetchPage: cursor =>
      readData(
        api.GET('/drawings/{drawing_id}/comments', {
          params: {path, query: {cursor}},
        }),
      ),
    staleTime: 0,
  });

  function updatePages(getPages: (pages: CommentPages) => CommentPages): void {
    queryClient.setQueryData<InfiniteData<Page<CommentResponse>>>(
      queryKey,
      data => data && {...data, pages: getPages(data.pages)},
    );
    refreshQueries(queryClient, queryKey);
    refreshQueries(queryClient, queryKeys.drawing(drawingId));
  }

  const {mutateAsync: sendComment} = useMutation({
    mutationFn: (body: string) =>
      readData(
        api.POST('/drawings/{drawing_id}/comments', {
          params: {path},
          body: {body},
        }),
      ),
    onSuccess(comment) {
      setSentComments(comments => [...comments, comment]);
      updatePages(pages => appendComment(pages, comment));
    },
  });

  const {mutate: deleteComment} = useMutation({
    mutationFn: (commentId: string) =>
      readData(
        api.DELETE('/comments/{comment_id}', {
          params: {path: {comment_id: commentId}},
        }),
      ).catch(ignoreNotFound),
    onSuccess(_result, commentId) {
      setSentComments(comments => comments.filter(({id}) => id !== commentId));
      updatePages(pages => excludeComment(pages, commentId));
      refreshQueries(queryClient, queryKeys.notices.all);
    },
    onError: dialogs.showError,
  });

  const isFullyLoaded = query.items !== undefined && !query.hasNextPage;
  const unpagedComments = sentComments.filter(
    ({id}) => !isFullyLoaded && !query.items?.some(item => item.id === id),
  );
  return {query, unpagedComments, sendComment, deleteComment};
}
