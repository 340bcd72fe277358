import type {RootScreenProps} from '../../../types/Navigation';
import EditChallengeForm from './EditChallengeForm';
import NewChallengeForm from './NewChallengeForm';

export default function ChallengeFormModal({
  navigation,
  route,
}: RootScreenProps<'ChallengeForm'>) {
  return route.params ? (
    <EditChallengeForm
      challengeId={route.params.challengeId}
      onSaved={navigation.goBack}
    />
  ) : (
    <NewChallengeForm
      onSaved={({id}) => navigation.replace('Challenge', {challengeId: id})}
    />
  );
}
