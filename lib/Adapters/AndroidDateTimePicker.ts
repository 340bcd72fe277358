import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../../types/Adapters';
import {formatPickerValue, getPickerOptions} from './pickerValue';

export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const {mode, value, minimumDate} = props;
  const onConfirm = useEffectEvent(props.onConfirm);
  const onDismiss = useEffectEvent(props.onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerOptions(mode, value, minimumDate),
      onValueChange: (_event, date) => onConfirm(formatPickerValue(mode, date)),
      onDismiss: () => onDismiss(),
      onError: () => onDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value, minimumDate]);

  return null;
}
