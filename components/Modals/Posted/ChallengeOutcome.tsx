import {faBullseye} from '@fortawesome/free-solid-svg-icons/faBullseye';
import {faInfo} from '@fortawesome/free-solid-svg-icons/faInfo';
import {faTrophy} from '@fortawesome/free-solid-svg-icons/faTrophy';
import {formatChallengeProgress} from '../../../lib/Helpers/challengeTextHelper';
import {useChallenge} from '../../../lib/Hooks/useChallenges';
import type {PostedDrawingResponse} from '../../../types/ApiSchema';
import IconCircle from '../../Controls/IconCircle';
import OutcomeRow, {OUTCOME_ICON_SIZE} from './OutcomeRow';

interface Props {
  challengeId: string;
  result: PostedDrawingResponse;
}

/** What the drawing did for one of the challenges that were ticked. */
export default function ChallengeOutcome({challengeId, result}: Props) {
  const {data: challenge, isFetchedAfterMount} = useChallenge(challengeId);
  const completed = result.completedChallenges.find(
    ({id}) => id === challengeId,
  );

  if (completed) {
    return (
      <OutcomeRow
        icon={
          <IconCircle icon={faTrophy} size={OUTCOME_ICON_SIZE} tone="streak" />
        }
        label="You finished it"
        title={completed.name}
      />
    );
  }
  if (result.skippedChallengeIds.includes(challengeId)) {
    return (
      <OutcomeRow
        icon={
          <IconCircle icon={faInfo} size={OUTCOME_ICON_SIZE} tone="warning" />
        }
        label="Not counted for"
        title={challenge?.name ?? 'One challenge'}
        detail="It isn't taking drawings for this day."
      />
    );
  }
  return (
    challenge && (
      <OutcomeRow
        icon={<IconCircle icon={faBullseye} size={OUTCOME_ICON_SIZE} />}
        label={
          isFetchedAfterMount
            ? formatChallengeProgress(challenge)
            : 'Counted for'
        }
        title={challenge.name}
      />
    )
  );
}
