import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../../types/Adapters';
import {createElement, openSystemDialog} from './systemDialog';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate = '',
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const reportResult = useEffectEvent((result: string | null) =>
    result === null ? onDismiss() : onConfirm(result),
  );

  useEffect(() => {
    const input = createElement('input', {
      type: mode,
      ariaLabel: title,
      min: minimumDate,
      required: true,
      value,
    });
    const dialog = openSystemDialog({
      title,
      content: [input],
      confirmLabel: 'Done',
      onClose: isConfirmed => reportResult(isConfirmed ? input.value : null),
    });
    return () => dialog.remove();
  }, [mode, title, value, minimumDate]);

  return null;
}
