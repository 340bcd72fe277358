import type {ChallengeResponse} from '../../../types/ApiSchema';
import type {RootScreenProps} from '../../../types/Navigation';
import EditChallengeForm from './EditChallengeForm';
import NewChallengeForm from './NewChallengeForm';

export default function ChallengeFormModal({
  navigation,
  route,
}: RootScreenProps<'ChallengeForm'>) {
  /** Returns to a draft drawing if there is one, and otherwise opens the challenge. */
  function closeNewChallengeForm({id}: ChallengeResponse): void {
    if (navigation.getState().routes.at(-2)?.name === 'DrawingForm') {
      navigation.popTo('DrawingForm', {challengeId: id}, {merge: true});
    } else {
      navigation.replace('Challenge', {challengeId: id});
    }
  }

  return route.params ? (
    <EditChallengeForm
      challengeId={route.params.challengeId}
      onSaved={navigation.goBack}
    />
  ) : (
    <NewChallengeForm onSaved={closeNewChallengeForm} />
  );
}
