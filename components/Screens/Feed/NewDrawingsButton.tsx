import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {useIsFocused} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useAnnouncement} from '../../../lib/Hooks/useAnnouncement';
import {BOX_SHADOW, radius, spacing} from '../../../styles/layout';
import Button from '../../Controls/Button';

const LABEL = 'New drawings';

interface Props {
  onPress(): void;
}

/** Floats over the list, so that its arrival moves nothing. */
export default function NewDrawingsButton({onPress}: Props) {
  useAnnouncement(useIsFocused() ? LABEL : null);
  return (
    <Animated.View entering={FadeInUp} style={styles.container}>
      <Button
        label={LABEL}
        icon={faArrowUp}
        variant="streak"
        isCompact
        onPress={onPress}
        style={styles.button}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', top: spacing.small, alignSelf: 'center'},
  button: {
    paddingHorizontal: 18,
    borderRadius: radius.pill,
    boxShadow: BOX_SHADOW,
  },
});
