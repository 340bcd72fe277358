import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {View} from 'react-native';
import type {ImageSelection} from '../../../lib/Hooks/useImageSelection';
import {useServices} from '../../../lib/Hooks/useServices';
import {radius, spacing} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import AppText from '../../Controls/AppText';
import Avatar from '../../Controls/Avatar';
import IconCircle from '../../Controls/IconCircle';
import Touchable from '../../Controls/Touchable';
import UploadImagePreview from '../../Controls/UploadImagePreview';

const AVATAR_SIZE = 112;

interface Props {
  /** Shown until `selection` has an image. */
  member: {handle: string; avatarUrl: string | null};
  selection: ImageSelection;
  onRemove(): void;
}

export default function AvatarPicker({member, selection, onRemove}: Props) {
  const styles = useStyles();
  const {dialogs} = useServices();
  const hasPhoto = Boolean(selection.image ?? member.avatarUrl);
  const removal = {
    label: 'Remove photo',
    icon: faTrash,
    isDestructive: true,
    onPress: onRemove,
  };
  const actions = hasPhoto
    ? [...selection.sourceActions, removal]
    : selection.sourceActions;

  return (
    <Touchable
      disabled={selection.isSelecting}
      onPress={() => dialogs.showMenu('Profile photo', actions)}
      style={styles.picker}>
      <View>
        {selection.image ? (
          <UploadImagePreview image={selection.image} style={styles.preview} />
        ) : (
          <Avatar member={member} size={AVATAR_SIZE} />
        )}
        <View style={styles.cameraBadge}>
          <IconCircle icon={faCamera} size={34} />
        </View>
      </View>
      <AppText variant="label" color="accent">
        {hasPhoto ? 'Change photo' : 'Add a photo'}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  picker: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.small,
  },
  preview: {width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: radius.pill},
  cameraBadge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radius.pill,
  },
}));
