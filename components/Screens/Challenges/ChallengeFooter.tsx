import {faBoxOpen} from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {getChallengeState} from '../../../lib/Helpers/challengeHelper';
import {useChallengeActions} from '../../../lib/Hooks/useChallengeActions';
import {useLocalDate} from '../../../lib/Hooks/useLocalDate';
import type {ChallengeResponse} from '../../../types/ApiSchema';
import Button from '../../Controls/Button';
import EndedChallengeActions from './EndedChallengeActions';

interface Props {
  challenge: ChallengeResponse;
}

/** The main action for the challenge's state. */
export default function ChallengeFooter({challenge}: Props) {
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const {isPending, restoreChallenge, resumeChallenge} =
    useChallengeActions(challenge);
  const challengeId = challenge.id;

  switch (getChallengeState(challenge, localDate)) {
    case 'active':
      return (
        <Button
          label="Post drawing"
          icon={faCamera}
          onPress={() => navigation.navigate('DrawingForm', {challengeId})}
        />
      );
    case 'upcoming':
      return (
        <Button
          label="Change the dates"
          icon={faPen}
          variant="secondary"
          onPress={() => navigation.navigate('ChallengeForm', {challengeId})}
        />
      );
    case 'paused':
      return (
        <Button
          label="Resume"
          icon={faPlay}
          isLoading={isPending}
          onPress={resumeChallenge}
        />
      );
    case 'ended':
      return <EndedChallengeActions challenge={challenge} />;
    case 'completed':
      return (
        <Button
          label="Start another challenge"
          icon={faPlus}
          onPress={() => navigation.navigate('ChallengeForm')}
        />
      );
    case 'archived':
      return (
        <Button
          label="Restore from archive"
          icon={faBoxOpen}
          variant="secondary"
          isLoading={isPending}
          onPress={restoreChallenge}
        />
      );
  }
}
