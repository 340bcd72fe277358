import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {formatDate} from '../../../lib/Helpers/dateHelper';
import {useLocalDate} from '../../../lib/Hooks/useLocalDate';
import {useServices} from '../../../lib/Hooks/useServices';
import {spacing} from '../../../styles/layout';
import IconButton from '../../Controls/IconButton';
import ListRow from '../../Controls/ListRow';

interface Props {
  label: string;
  icon: IconDefinition;
  value: string | null;
  minimumDate?: string;
  onChange(date: string): void;
  onClear?(): void;
}

export default function DateRow({
  label,
  icon,
  value,
  minimumDate,
  onChange,
  onClear,
}: Props) {
  const {DateTimePicker} = useServices().adapters;
  const localDate = useLocalDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value ? formatDate(value, 'shortDayMonthYear') : 'None';
  const preferredDate = value ?? localDate;
  const isClearable = value !== null && onClear !== undefined;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View style={styles.row}>
      <View style={styles.value}>
        <ListRow
          label={label}
          icon={icon}
          value={value === localDate ? 'Today' : valueText}
          trailing={isClearable ? false : undefined}
          onPress={openPicker}
        />
      </View>
      {isClearable && (
        <IconButton
          icon={faXmark}
          label={`Clear ${label.toLowerCase()}`}
          variant="plain"
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={
            minimumDate && minimumDate > preferredDate
              ? minimumDate
              : preferredDate
          }
          minimumDate={minimumDate}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  value: {flex: 1},
  clearButton: {marginRight: -spacing.gap},
});
