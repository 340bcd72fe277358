import {useController, useWatch, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {
  getTargetError,
  MAX_CHALLENGE_TARGET,
  type ChallengeFormValues,
} from '../../../lib/Helpers/challengeFormHelper';
import {CHALLENGE_UNITS} from '../../../lib/Helpers/challengeTextHelper';
import {formatQuantity} from '../../../lib/Helpers/textHelper';
import {spacing} from '../../../styles/layout';
import InlineError from '../../Controls/InlineError';
import NumberStepper from '../../Controls/NumberStepper';

interface Props {
  control: Control<ChallengeFormValues>;
}

export default function TargetField({control}: Props) {
  const unit = CHALLENGE_UNITS[useWatch({control, name: 'type'})];
  const {field, fieldState} = useController({
    control,
    name: 'target',
    rules: {validate: getTargetError, deps: 'endDate'},
  });
  return (
    <View style={styles.field}>
      <NumberStepper
        ref={field.ref}
        label="Target"
        description={`1 to ${formatQuantity(MAX_CHALLENGE_TARGET, unit)}`}
        value={field.value}
        minimum={1}
        maximum={MAX_CHALLENGE_TARGET}
        onChange={field.onChange}
      />
      <InlineError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.small},
});
