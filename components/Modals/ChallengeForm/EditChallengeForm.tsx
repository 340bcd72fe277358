import {useForm} from 'react-hook-form';
import {buildFormValues} from '../../../lib/Helpers/challengeFormHelper';
import {useUpdateChallenge} from '../../../lib/Hooks/useChallengeMutations';
import {useCachedChallenge} from '../../../lib/Hooks/useChallenges';
import ChallengeForm from './ChallengeForm';

interface Props {
  challengeId: string;
  onSaved(): void;
}

export default function EditChallengeForm({challengeId, onSaved}: Props) {
  const challenge = useCachedChallenge(challengeId);
  const mutation = useUpdateChallenge(challengeId);
  const form = useForm({defaultValues: buildFormValues(challenge)});
  return (
    <ChallengeForm
      title="Edit challenge"
      submitLabel="Save"
      form={form}
      mutation={mutation}
      isCompleted={challenge.completedAt !== null}
      onSaved={onSaved}
    />
  );
}
