import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {
  Button,
  Modal,
  PlatformColor,
  Pressable,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {DateTimePickerProps} from '../../types/Adapters';
import {formatPickerValue, getPickerOptions} from './pickerValue';

/** iOS has no picker dialog, so this shows its wheels in a bottom sheet. */
export function IosDateTimePicker(props: DateTimePickerProps) {
  const {mode, title, minimumDate, onConfirm, onDismiss} = props;
  const [value, setValue] = useState(props.value);
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <Pressable
        accessible={false}
        style={styles.backdrop}
        onPress={onDismiss}
      />
      <View style={[styles.sheet, {paddingBottom: insets.bottom}]}>
        <View style={styles.toolbar}>
          <Button title="Cancel" onPress={onDismiss} />
          <Text accessibilityRole="header" style={styles.title}>
            {title}
          </Text>
          <Button title="Done" onPress={() => onConfirm(value)} />
        </View>
        <DateTimePicker
          {...getPickerOptions(mode, value, minimumDate)}
          accessibilityLabel={title}
          display="spinner"
          onValueChange={(_event, date) =>
            setValue(formatPickerValue(mode, date))
          }
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.4)'},
  sheet: {
    alignItems: 'center',
    backgroundColor: PlatformColor('secondarySystemBackground'),
  },
  toolbar: {flexDirection: 'row', alignItems: 'center', padding: 8},
  title: {
    flex: 1,
    color: PlatformColor('label'),
    fontSize: 17,
    fontWeight: '600',
    textAlign: 'center',
  },
});
