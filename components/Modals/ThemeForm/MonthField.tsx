import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {type Control, useController} from 'react-hook-form';
import {View} from 'react-native';
import {addMonths, formatDate} from '../../../lib/Helpers/dateHelper';
import {useAnnouncement} from '../../../lib/Hooks/useAnnouncement';
import type {ThemeFormValues} from '../../../lib/Hooks/useThemeForm';
import {radius} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import AppText from '../../Controls/AppText';
import Field from '../../Controls/Field';
import IconButton from '../../Controls/IconButton';

interface Props {
  control: Control<ThemeFormValues>;
  validateMonth(month: string): string | undefined;
}

export default function MonthField({control, validateMonth}: Props) {
  const styles = useStyles();
  const {field, fieldState} = useController({control, name: 'month'});
  const monthName = formatDate(field.value, 'monthYear');
  useAnnouncement(fieldState.isDirty ? monthName : null);
  return (
    <Field label="Month" error={validateMonth(field.value)}>
      <View style={styles.stepper}>
        <IconButton
          icon={faChevronLeft}
          label="Previous month"
          variant="plain"
          onPress={() => field.onChange(addMonths(field.value, -1))}
        />
        <AppText variant="bodyStrong" align="center" style={styles.value}>
          {monthName}
        </AppText>
        <IconButton
          icon={faChevronRight}
          label="Next month"
          variant="plain"
          onPress={() => field.onChange(addMonths(field.value, 1))}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  value: {flex: 1},
}));
