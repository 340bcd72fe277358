import {useController, useForm} from 'react-hook-form';
import {getErrorMessage} from '../../../lib/Helpers/errorMessageHelper';
import {
  buildReportReason,
  OTHER_CATEGORY,
  REPORT_CATEGORIES,
  REPORT_DETAILS_LIMIT,
} from '../../../lib/Helpers/reportHelper';
import {useDiscardGuard} from '../../../lib/Hooks/useDiscardGuard';
import {useSendReport} from '../../../lib/Hooks/useSendReport';
import {useServices} from '../../../lib/Hooks/useServices';
import type {RootScreenProps} from '../../../types/Navigation';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';
import Field from '../../Controls/Field';
import FormScreen from '../../Controls/FormScreen';
import FormTextField from '../../Controls/FormTextField';
import RadioList from './RadioList';

export default function ReportModal({
  navigation,
  route,
}: RootScreenProps<'Report'>) {
  const {targetType, targetId} = route.params;
  const {dialogs} = useServices();
  const {error, isPending, mutate} = useSendReport();
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {category: '', details: ''},
  });
  const category = useController({
    control,
    name: 'category',
    rules: {required: 'Choose a reason.', deps: 'details'},
  });
  const needsDetails = category.field.value === OTHER_CATEGORY;
  const disableGuard = useDiscardGuard(
    Boolean(formState.dirtyFields.details),
    'Discard this report?',
  );

  const submitReport = handleSubmit(values => {
    const reason = buildReportReason(values.category, values.details);
    mutate({targetType, targetId, reason}, {onSuccess: closeModal});
  });

  function closeModal(): void {
    dialogs.showToast('Thank you. An admin will take a look.');
    disableGuard();
    navigation.goBack();
  }

  return (
    <FormScreen
      title={`Report ${targetType}`}
      errorMessage={error && getErrorMessage(error)}
      submitButton={
        <Button
          label="Send report"
          isLoading={isPending}
          onPress={submitReport}
        />
      }>
      <AppText color="textSecondary">
        Only admins see your report. We never tell a member who reported them.
      </AppText>
      <Field label="What's wrong?" error={category.fieldState.error?.message}>
        <RadioList
          label="Reason"
          options={REPORT_CATEGORIES[targetType]}
          value={category.field.value}
          onChange={category.field.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="details"
        label={needsDetails ? 'Details' : 'Details (optional)'}
        placeholder="Anything that helps us understand"
        characterLimit={REPORT_DETAILS_LIMIT}
        requiredMessage={needsDetails ? 'Tell us what happened.' : undefined}
        multiline
      />
    </FormScreen>
  );
}
