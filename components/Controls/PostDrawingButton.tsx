import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import type {ComponentProps} from 'react';
import {useOpenDrawingForm} from '../../lib/Hooks/useOpenDrawingForm';
import Button from './Button';

type Props = Pick<
  ComponentProps<typeof Button>,
  'isCompact' | 'style' | 'variant'
>;

export default function PostDrawingButton(buttonProps: Props) {
  const openDrawingForm = useOpenDrawingForm();
  return (
    <Button
      {...buttonProps}
      label="Post drawing"
      icon={faCamera}
      onPress={openDrawingForm}
    />
  );
}
