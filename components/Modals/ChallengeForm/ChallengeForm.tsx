import {useRef, type ReactNode} from 'react';
import {Controller, useFormState, type UseFormReturn} from 'react-hook-form';
import type {ScrollView} from 'react-native';
import {
  buildChallengeRequest,
  type ChallengeFormValues,
} from '../../../lib/Helpers/challengeFormHelper';
import {getErrorMessage} from '../../../lib/Helpers/errorMessageHelper';
import {TEXT_LIMITS} from '../../../lib/Helpers/textHelper';
import type {ChallengeMutation} from '../../../lib/Hooks/useChallengeMutations';
import {useDiscardGuard} from '../../../lib/Hooks/useDiscardGuard';
import type {
  ChallengeCreation,
  ChallengeResponse,
  ChallengeUpdate,
} from '../../../types/ApiSchema';
import Button from '../../Controls/Button';
import Field from '../../Controls/Field';
import FormScreen from '../../Controls/FormScreen';
import FormTextField from '../../Controls/FormTextField';
import ToggleGroup from '../../Controls/ToggleGroup';
import DateRangeFields from './DateRangeFields';
import TargetField from './TargetField';

const TYPE_OPTIONS = [
  {value: 'count', label: 'Every drawing'},
  {value: 'daily', label: 'One a day'},
] as const;

interface Props {
  title: string;
  submitLabel: string;
  form: UseFormReturn<ChallengeFormValues>;
  mutation:
    ChallengeMutation<ChallengeCreation> | ChallengeMutation<ChallengeUpdate>;
  /** A completed challenge can only be renamed. */
  isCompleted?: boolean;
  onSaved(challenge: ChallengeResponse): void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export default function ChallengeForm({
  title,
  submitLabel,
  form,
  mutation,
  isCompleted,
  onSaved,
  children,
}: Props) {
  const {control} = form;
  const {error, isPending, mutate} = mutation;
  const {errors, isDirty} = useFormState({control});
  const disableGuard = useDiscardGuard(isDirty);
  const scrollRef = useRef<ScrollView>(null);

  // Focus reveals an invalid text field. The dates, which come last, take no focus.
  function revealDateError(): void {
    if (errors.endDate) {
      scrollRef.current?.scrollToEnd();
    }
  }

  function saveChallenge(values: ChallengeFormValues): void {
    mutate(buildChallengeRequest(values), {
      onSuccess(challenge: ChallengeResponse) {
        disableGuard();
        onSaved(challenge);
      },
    });
  }

  return (
    <FormScreen
      title={title}
      errorMessage={error && getErrorMessage(error)}
      scrollRef={scrollRef}
      onContentSizeChange={revealDateError}
      submitButton={
        <Button
          label={submitLabel}
          isLoading={isPending}
          onPress={form.handleSubmit(saveChallenge, revealDateError)}
        />
      }>
      {children}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Fifty hands"
        characterLimit={TEXT_LIMITS.challengeName}
        requiredMessage="Give your challenge a name."
        hint={
          isCompleted
            ? 'A completed challenge keeps its target and dates.'
            : undefined
        }
        returnKeyType="done"
      />
      {!isCompleted && (
        <>
          <Field label="What counts">
            <Controller
              control={control}
              name="type"
              rules={{deps: 'endDate'}}
              render={({field}) => (
                <ToggleGroup
                  label="What counts"
                  options={TYPE_OPTIONS}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Field>
          <TargetField control={control} />
          <DateRangeFields control={control} />
        </>
      )}
    </FormScreen>
  );
}
