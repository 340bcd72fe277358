import {useIsFocused} from '@react-navigation/native';
import {useAnnouncement} from '../../lib/Hooks/useAnnouncement';
import {useHardwareBack} from '../../lib/Hooks/useHardwareBack';
import {
  IMAGE_SOURCE_BUTTONS,
  type ImageSelection,
} from '../../lib/Hooks/useImageSelection';
import {useOpenSystemSettings} from '../../lib/Hooks/useOpenSystemSettings';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import ScreenScrollView from './ScreenScrollView';

const DENIAL_TEXTS = {
  library: {
    heading: 'Photo access is off',
    message:
      "Allow it in your phone's settings to pick a picture. Only the picture you choose is uploaded.",
    otherSource: 'camera',
  },
  camera: {
    heading: 'Camera access is off',
    message:
      "Allow it in your phone's settings to take a photo. Only the photo you keep is uploaded.",
    otherSource: 'library',
  },
} as const;

interface Props {
  /** The title of the form that this screen replaces. */
  title: string;
  selection: ImageSelection;
}

/** A whole screen. Closing it, or opening the phone's settings, returns to the form. */
export default function PhotoAccessDenied({title, selection}: Props) {
  const openSettings = useOpenSystemSettings(selection.dismissDenial);
  const source = selection.deniedSource ?? 'library';
  const {heading, message, otherSource} = DENIAL_TEXTS[source];
  useHardwareBack(useIsFocused() ? selection.dismissDenial : undefined);
  useAnnouncement(heading);

  return (
    <Screen
      header={
        <ScreenHeader title={title} isModal onBack={selection.dismissDenial} />
      }>
      <ScreenScrollView>
        <EmptyState
          icon={IMAGE_SOURCE_BUTTONS[source].icon}
          title={heading}
          message={message}>
          <Button label="Open settings" onPress={openSettings} />
          <Button
            label={`${IMAGE_SOURCE_BUTTONS[otherSource].label} instead`}
            icon={IMAGE_SOURCE_BUTTONS[otherSource].icon}
            variant="secondary"
            onPress={() => selection.selectImage(otherSource)}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
