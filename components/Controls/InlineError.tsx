import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../lib/Hooks/useAnnouncement';
import {spacing} from '../../styles/layout';
import AppText from './AppText';
import Icon from './Icon';

interface Props {
  message: string | null | undefined;
}

export default function InlineError({message}: Props) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.row}>
      <Icon icon={faCircleExclamation} size={16} color="dangerText" />
      <AppText variant="label" color="dangerText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  message: {flex: 1},
});
