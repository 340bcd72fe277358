import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faFlagCheckered} from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import {type Control, useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {
  type ChallengeFormValues,
  getDateRangeError,
  shiftEndDate,
} from '../../../lib/Helpers/challengeFormHelper';
import {useLocalDate} from '../../../lib/Hooks/useLocalDate';
import {spacing} from '../../../styles/layout';
import InlineError from '../../Controls/InlineError';
import ListGroup from '../../Controls/ListGroup';
import DateRow from './DateRow';

interface Props {
  control: Control<ChallengeFormValues>;
}

export default function DateRangeFields({control}: Props) {
  const localDate = useLocalDate();
  const {field: start} = useController({
    control,
    name: 'startDate',
    rules: {deps: 'endDate'},
  });
  const {field: end, fieldState} = useController({
    control,
    name: 'endDate',
    rules: {validate: (_endDate, values) => getDateRangeError(values)},
  });

  function moveStartDate(startDate: string): void {
    start.onChange(startDate);
    end.onChange(
      shiftEndDate({startDate: start.value, endDate: end.value}, startDate),
    );
  }

  return (
    <View style={styles.field}>
      <ListGroup>
        <DateRow
          label="Start date"
          icon={faCalendarDay}
          value={start.value}
          onChange={moveStartDate}
          onClear={() => start.onChange(null)}
        />
        <DateRow
          label="End date"
          icon={faFlagCheckered}
          value={end.value}
          minimumDate={
            start.value && start.value > localDate ? start.value : localDate
          }
          onChange={end.onChange}
          onClear={() => end.onChange(null)}
        />
      </ListGroup>
      <InlineError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.small},
});
