import {ScrollView, View} from 'react-native';
import {useAnnouncement} from '../../lib/Hooks/useAnnouncement';
import type {Confirmation} from '../../lib/Services/dialogService';
import {radius, spacing} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import AppText from '../Controls/AppText';
import Button from '../Controls/Button';

interface Props {
  confirmation: Confirmation;
  onClose(isConfirmed: boolean): void;
}

export default function ConfirmationDialog({confirmation, onClose}: Props) {
  const styles = useStyles();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  } = confirmation;
  useAnnouncement(title);
  return (
    <View role="alertdialog" aria-label={title} style={styles.dialog}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onClose(true)}
        />
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={() => onClose(false)}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    maxHeight: '80%',
    margin: spacing.section,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.banner,
    backgroundColor: colors.surface,
  },
  content: {gap: spacing.small, padding: 20},
  message: {marginBottom: spacing.small},
}));
