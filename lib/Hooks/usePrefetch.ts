// These hooks fetch the data of screens that have not opened yet, so that the
// screens open without a skeleton, and offline too.
import {usePrefetchQuery} from '@tanstack/react-query';
import {useAchievementsOptions} from './useAchievements';
import {useFeedOptions} from './useFeed';
import {useGallery, useGalleryDrawings} from './useGallery';
import {useNoticesOptions} from './useNotices';
import {usePrefetchPagedQuery} from './usePagedQuery';
import {usePostTargets} from './usePostTargets';
import {usePrizeDrawOverviewOptions} from './usePrizeDrawOverview';
import {useThemesOptions} from './useThemes';
import {useMember} from './useViewer';

export function usePublicDataPrefetch(): void {
  usePrefetchPagedQuery(useFeedOptions('today'));
  usePrefetchPagedQuery(useFeedOptions('all'));
  usePrefetchPagedQuery(useThemesOptions());
}

export function useMemberDataPrefetch(): void {
  const {handle} = useMember();
  usePrefetchQuery(useAchievementsOptions());
  usePrefetchPagedQuery(useNoticesOptions());
  usePrefetchQuery(usePrizeDrawOverviewOptions());
  // Every post changes these queries, so they stay active and are refetched.
  usePostTargets();
  useGallery(handle);
  useGalleryDrawings(handle);
}
