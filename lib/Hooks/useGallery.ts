import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {DrawingResponse, GalleryResponse} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';

export function useGallery(handle: string): UseQueryResult<GalleryResponse> {
  const {api} = useServices();
  return useQuery({
    queryKey: queryKeys.galleries.detail(handle),
    queryFn: () =>
      readData(api.GET('/users/{handle}', {params: {path: {handle}}})),
  });
}

export function useGalleryDrawings(
  handle: string,
): PagedQuery<DrawingResponse> {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: queryKeys.drawingLists.member(handle),
    fetchPage: cursor =>
      readData(
        api.GET('/users/{handle}/drawings', {
          params: {path: {handle}, query: {cursor}},
        }),
      ),
  });
}

/** Returns a function that copies a gallery's public URL and opens the share sheet. */
export function useShareGallery(): (gallery: GalleryResponse) => void {
  const {adapters, dialogs} = useServices();
  return ({handle, publicUrl}) => {
    adapters.sharing.copyText(publicUrl);
    dialogs.showToast('Link copied');
    adapters.sharing
      .shareUrl(publicUrl, `${handle} on Sketchtally`)
      .catch(dialogs.showError);
  };
}
