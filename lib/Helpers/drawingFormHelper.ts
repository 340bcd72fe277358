import type {ChallengeResponse} from '../../types/ApiSchema';
import type {DrawingFormValues} from '../../types/Uploads';

/** The options of "Counts for". */
export interface PostTargets {
  localDate: string;
  themeTitle: string;
  hasPostedToday: boolean;
  challenges: ChallengeResponse[];
}

export type TargetSelection = Pick<
  DrawingFormValues,
  'themeTicked' | 'challengeIds'
>;

/** Drops the ticks of options that are not available, which can change while the form is open. */
export function restrictToAvailable(
  {themeTicked, challengeIds}: TargetSelection,
  {hasPostedToday, challenges}: PostTargets,
): TargetSelection {
  return {
    themeTicked: themeTicked && !hasPostedToday,
    challengeIds: challenges
      .map(challenge => challenge.id)
      .filter(id => challengeIds.includes(id)),
  };
}

export function hasAnyTarget(selection: TargetSelection): boolean {
  return selection.themeTicked || selection.challengeIds.length > 0;
}
