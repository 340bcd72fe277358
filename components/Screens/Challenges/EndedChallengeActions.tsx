import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {useChallengeActions} from '../../../lib/Hooks/useChallengeActions';
import type {ChallengeResponse} from '../../../types/ApiSchema';
import Button from '../../Controls/Button';
import ButtonRow from '../../Controls/ButtonRow';
import ExtendChallengeButton from './ExtendChallengeButton';

interface Props {
  challenge: ChallengeResponse;
  isCompact?: boolean;
}

export default function EndedChallengeActions({challenge, isCompact}: Props) {
  const {archiveChallenge, isPending} = useChallengeActions(challenge);
  return (
    <ButtonRow>
      <ExtendChallengeButton challenge={challenge} isCompact={isCompact} />
      <Button
        label="Archive"
        icon={faBoxArchive}
        variant="secondary"
        isCompact={isCompact}
        isLoading={isPending}
        onPress={archiveChallenge}
      />
    </ButtonRow>
  );
}
