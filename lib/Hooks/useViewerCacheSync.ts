import {useEffect, useRef} from 'react';
import {useServices} from './useServices';
import {useViewer} from './useViewer';

/** The profile fields on which the responses of other routes depend. */
const RESPONSE_DEPENDENCIES = [
  'id',
  'avatarUrl',
  'timeZone',
  'isSuspended',
] as const;

/** Empties the query cache on sign-out, and refreshes it on sign-in and when the profile changes. */
export function useViewerCacheSync(): void {
  const {queryClient} = useServices();
  const viewer = useViewer();
  const previousViewerRef = useRef(viewer);

  useEffect(() => {
    const previousViewer = previousViewerRef.current;
    previousViewerRef.current = viewer;
    if (
      RESPONSE_DEPENDENCIES.every(
        field => viewer?.[field] === previousViewer?.[field],
      )
    ) {
      return;
    }
    if (viewer) {
      queryClient.invalidateQueries();
    } else {
      queryClient.removeQueries({type: 'inactive'});
      queryClient.resetQueries();
    }
  }, [queryClient, viewer]);
}
