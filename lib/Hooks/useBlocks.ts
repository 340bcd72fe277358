import {type QueryClient, useMutation} from '@tanstack/react-query';
import type {
  DrawingResponse,
  GalleryResponse,
  MemberSummary,
} from '../../types/ApiSchema';
import type {PagedData} from '../../types/Paging';
import {readData} from '../Apis/httpClient';
import {removeItems} from '../Helpers/pagingHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';

interface BlockChange {
  handle: string;
  isBlocked: boolean;
}

interface BlockActions {
  /** Asks for confirmation first. */
  blockMember(handle: string, onBlocked?: () => void): Promise<void>;
  unblockMember(handle: string): void;
  isPending: boolean;
}

function applyBlockChange(
  queryClient: QueryClient,
  {handle, isBlocked}: BlockChange,
): void {
  queryClient.setQueryData<GalleryResponse>(
    queryKeys.galleries.detail(handle),
    gallery => gallery && {...gallery, isBlocked},
  );
  if (isBlocked) {
    queryClient.setQueriesData<PagedData<DrawingResponse>>(
      {queryKey: queryKeys.drawingLists.all},
      list => removeItems(list, drawing => drawing.artist.handle === handle),
    );
  } else {
    queryClient.setQueriesData<PagedData<MemberSummary>>(
      {queryKey: queryKeys.blockedMembers},
      list => removeItems(list, member => member.handle === handle),
    );
    queryClient.resetQueries({queryKey: queryKeys.drawingLists.member(handle)});
  }
  // A block also changes comments, their counts and notices.
  queryClient.invalidateQueries();
}

export function useBlockedMembers(): PagedQuery<MemberSummary> {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: queryKeys.blockedMembers,
    fetchPage: cursor =>
      readData(api.GET('/me/blocks', {params: {query: {cursor}}})),
  });
}

/** Both actions report their result in a toast. */
export function useBlockMember(): BlockActions {
  const {api, dialogs, queryClient} = useServices();
  const {isPending, mutate} = useMutation({
    mutationFn({handle, isBlocked}: BlockChange) {
      const options = {params: {path: {handle}}};
      return readData(
        isBlocked
          ? api.PUT('/users/{handle}/block', options)
          : api.DELETE('/users/{handle}/block', options),
      );
    },
    onSuccess(_body, change) {
      applyBlockChange(queryClient, change);
      dialogs.showToast(
        `${change.isBlocked ? 'Blocked' : 'Unblocked'} ${change.handle}`,
      );
    },
    onError: dialogs.showError,
  });

  return {
    async blockMember(handle, onBlocked) {
      const isConfirmed = await dialogs.requestConfirmation({
        title: `Block ${handle}?`,
        message:
          "You won't see each other's drawings or comments in the app. We won't tell them, and you can undo it in Settings.",
        confirmLabel: 'Block',
        isDestructive: true,
      });
      if (isConfirmed) {
        mutate({handle, isBlocked: true}, {onSuccess: onBlocked});
      }
    },
    unblockMember: handle => mutate({handle, isBlocked: false}),
    isPending,
  };
}
