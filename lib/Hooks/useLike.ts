import {useMutation, useMutationState} from '@tanstack/react-query';
import type {DrawingResponse, LikeState} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {updateCachedDrawing} from '../Services/drawingCacheService';
import {useServices} from './useServices';

interface Like extends LikeState {
  toggleLike(): void;
}

/**
 * Shows the latest tap until its request settles. The cache holds only what
 * the server confirmed, so a failed request needs no rollback of its own.
 */
export function useLike(drawing: DrawingResponse): Like {
  const {api, dialogs, queryClient} = useServices();
  const mutationKey = ['like', drawing.id];
  const {mutate} = useMutation({
    mutationKey,
    // Requests in one scope run in order, so the last tap wins.
    scope: {id: mutationKey.join()},
    mutationFn({isLiked}: LikeState) {
      const options = {params: {path: {drawing_id: drawing.id}}};
      return readData(
        isLiked
          ? api.POST('/drawings/{drawing_id}/like', options)
          : api.DELETE('/drawings/{drawing_id}/like', options),
      );
    },
    onSuccess(confirmedState) {
      updateCachedDrawing(queryClient, drawing.id, confirmedState);
      queryClient.invalidateQueries({
        queryKey: queryKeys.galleries.detail(drawing.artist.handle),
      });
    },
    onError: dialogs.showError,
  });
  const pendingStates = useMutationState({
    filters: {mutationKey, status: 'pending'},
    select: mutation => mutation.state.variables as LikeState,
  });
  const {isLiked, likeCount} = pendingStates.at(-1) ?? drawing;

  return {
    isLiked,
    likeCount,
    toggleLike: () =>
      mutate({isLiked: !isLiked, likeCount: likeCount + (isLiked ? -1 : 1)}),
  };
}
