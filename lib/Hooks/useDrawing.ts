import {
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';
import type {DrawingResponse, DrawingUpdate} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {describeDrawing} from '../Helpers/drawingTextHelper';
import {hasErrorCode, ignoreNotFound} from '../Helpers/errorHelper';
import {
  findListedDrawing,
  getDrawingQueryOptions,
  removeCachedDrawing,
  updateCachedDrawing,
} from '../Services/drawingCacheService';
import {invalidateOwnDrawingQueries} from '../Services/queryRefreshService';
import {useServices} from './useServices';

export interface DrawingQuery {
  /** Undefined while loading, and once the drawing is deleted or hidden. */
  drawing: DrawingResponse | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** Starts from the drawing's entry in any cached list, and refetches it. */
export function useDrawing(drawingId: string): DrawingQuery {
  const services = useServices();
  const {data, error, refetch} = useQuery({
    ...getDrawingQueryOptions(services, drawingId),
    initialData: () => findListedDrawing(services.queryClient, drawingId),
  });
  const drawing = hasErrorCode(error, 'not_found') ? undefined : data;
  return {drawing, error, refetch};
}

export function useUpdateDrawing(
  drawingId: string,
): UseMutationResult<DrawingResponse, Error, DrawingUpdate> {
  const {api, queryClient} = useServices();
  return useMutation({
    mutationFn: body =>
      readData(
        api.PATCH('/drawings/{drawing_id}', {
          params: {path: {drawing_id: drawingId}},
          body,
        }),
      ),
    onSuccess: ({title, caption}) =>
      updateCachedDrawing(queryClient, drawingId, {title, caption}),
  });
}

export function useDeleteDrawing(
  drawingId: string,
): UseMutationResult<unknown, Error, void> {
  const {api, dialogs, queryClient} = useServices();
  return useMutation({
    mutationFn: () =>
      readData(
        api.DELETE('/drawings/{drawing_id}', {
          params: {path: {drawing_id: drawingId}},
        }),
      ).catch(ignoreNotFound),
    onSuccess() {
      removeCachedDrawing(queryClient, drawingId);
      invalidateOwnDrawingQueries(queryClient);
      dialogs.showToast('Drawing deleted');
    },
    onError: error => dialogs.showError(error),
  });
}

/** Returns a function that opens the share sheet with the drawing's public page. */
export function useShareDrawing(drawing: DrawingResponse): () => void {
  const {adapters, apiUrl, dialogs} = useServices();
  return () =>
    adapters.sharing
      .shareUrl(`${apiUrl}/d/${drawing.id}`, describeDrawing(drawing))
      .catch(dialogs.showError);
}
