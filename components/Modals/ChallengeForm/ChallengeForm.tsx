import {type ReactNode, useRef} from 'react';
import {Controller, type UseFormReturn, useFormState} from 'react-hook-form';
import {type ScrollView, StyleSheet} from 'react-native';
import {
  buildChallengeRequest,
  type ChallengeFormValues,
} from '../../../lib/Helpers/challengeFormHelper';
import {getErrorMessage} from '../../../lib/Helpers/errorMessageHelper';
import {TEXT_LIMITS} from '../../../lib/Helpers/textHelper';
import type {ChallengeMutation} from '../../../lib/Hooks/useChallengeMutations';
import {useDiscardGuard} from '../../../lib/Hooks/useDiscardGuard';
import {spacing} from '../../../styles/layout';
import type {
  ChallengeCreation,
  ChallengeResponse,
  ChallengeUpdate,
} from '../../../types/ApiSchema';
import Button from '../../Controls/Button';
import Field from '../../Controls/Field';
import FormTextField from '../../Controls/FormTextField';
import InlineError from '../../Controls/InlineError';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import ScreenScrollView from '../../Controls/ScreenScrollView';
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
    <Screen
      header={<ScreenHeader title={title} isModal />}
      footer={
        <>
          <InlineError message={error && getErrorMessage(error)} />
          <Button
            label={submitLabel}
            isLoading={isPending}
            onPress={form.handleSubmit(saveChallenge, revealDateError)}
          />
        </>
      }>
      <ScreenScrollView
        scrollRef={scrollRef}
        onContentSizeChange={revealDateError}
        contentContainerStyle={styles.content}>
        {children}
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Fifty hands"
          characterLimit={TEXT_LIMITS.challengeName}
          requiredMessage="Give your challenge a name"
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
                    isStretched
                  />
                )}
              />
            </Field>
            <TargetField control={control} />
            <DateRangeFields control={control} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.gutter},
});
