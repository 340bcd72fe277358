import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import type {CommentRequest, CommentResponse} from '../../types/ApiSchema';
import type {PagedData} from '../../types/Paging';
import {readData} from '../Apis/httpClient';
import {ignoreNotFound} from '../Helpers/errorHelper';
import {appendItem, removeItems} from '../Helpers/pagingHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {refreshQueries} from '../Services/queryRefreshService';
import {useIdempotentRequest} from './useIdempotentRequest';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';

type CommentList = PagedData<CommentResponse> | undefined;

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

  function updateList(getList: (list: CommentList) => CommentList): void {
    queryClient.setQueryData<CommentList>(queryKey, getList);
    refreshQueries(queryClient, queryKey);
    refreshQueries(queryClient, queryKeys.drawing(drawingId));
  }

  const createComment = useIdempotentRequest((body: CommentRequest) =>
    readData(
      api.POST('/drawings/{drawing_id}/comments', {params: {path}, body}),
    ),
  );
  const {mutateAsync: sendComment} = useMutation({
    mutationFn: (body: string) => createComment({body}),
    onSuccess(comment) {
      setSentComments(comments => [...comments, comment]);
      updateList(list => appendItem(list, comment));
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
      updateList(list => removeItems(list, ({id}) => id === commentId));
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
