import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {
  buildTemplateValues,
  type ChallengeTemplateId,
  isTemplateName,
} from '../../../lib/Helpers/challengeFormHelper';
import {useCreateChallenge} from '../../../lib/Hooks/useChallengeMutations';
import {useLocalDate} from '../../../lib/Hooks/useLocalDate';
import type {ChallengeResponse} from '../../../types/ApiSchema';
import ChallengeForm from './ChallengeForm';
import TemplatePicker from './TemplatePicker';

interface Props {
  onSaved(challenge: ChallengeResponse): void;
}

export default function NewChallengeForm({onSaved}: Props) {
  const localDate = useLocalDate();
  const mutation = useCreateChallenge();
  const [templateId, setTemplateId] = useState<ChallengeTemplateId>('heads');
  const form = useForm({
    defaultValues: buildTemplateValues(templateId, localDate),
  });

  function applyTemplate(selectedId: ChallengeTemplateId): void {
    const typedName = form.getValues('name');
    setTemplateId(selectedId);
    form.reset(buildTemplateValues(selectedId, localDate));
    if (!isTemplateName(typedName)) {
      form.setValue('name', typedName, {shouldDirty: true});
    }
  }

  return (
    <ChallengeForm
      title="New challenge"
      submitLabel="Start challenge"
      form={form}
      mutation={mutation}
      onSaved={onSaved}>
      <TemplatePicker value={templateId} onChange={applyTemplate} />
    </ChallengeForm>
  );
}
