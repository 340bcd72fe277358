import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/layout';
import AppText from './AppText';
import FontScaleLimit from './FontScaleLimit';
import IconButton from './IconButton';

interface Props {
  title?: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  onBack?(): void;
  trailing?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
}

/** The header of a pushed screen or a modal. */
export default function ScreenHeader({
  title,
  isModal,
  onBack,
  trailing,
  children,
}: Props) {
  const navigation = useNavigation();
  return (
    <FontScaleLimit>
      <View style={styles.header}>
        <IconButton
          icon={isModal ? faXmark : faChevronLeft}
          label={isModal ? 'Close' : 'Back'}
          onPress={onBack ?? navigation.goBack}
        />
        <View style={styles.center}>
          {title ? (
            <AppText
              role="heading"
              variant="heading"
              align="center"
              numberOfLines={1}>
              {title}
            </AppText>
          ) : (
            children
          )}
        </View>
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  center: {flex: 1},
  trailing: {minWidth: MIN_TOUCH_SIZE},
});
