import type {PostTargets} from '../Helpers/drawingFormHelper';
import {acceptsPost} from '../Helpers/challengeHelper';
import {FREE_DRAW_TITLE} from '../Helpers/drawingTextHelper';
import {useChallenges} from './useChallenges';
import {useLocalDate} from './useLocalDate';
import {useQueuedThemeDates} from './useQueuedUploads';
import {useToday} from './useToday';

/** Returns what a drawing can count for today, from the cache when offline. */
export function usePostTargets(): PostTargets {
  const localDate = useLocalDate();
  const today = useToday().data;
  const queuedDates = useQueuedThemeDates();
  const challenges = useChallenges().items ?? [];
  return {
    localDate,
    themeTitle: today
      ? (today.theme?.title ?? FREE_DRAW_TITLE)
      : 'Monthly theme',
    hasPostedToday:
      Boolean(today?.hasPostedToday) || queuedDates.includes(localDate),
    challenges: challenges.filter(challenge =>
      acceptsPost(challenge, localDate),
    ),
  };
}
