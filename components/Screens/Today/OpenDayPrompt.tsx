import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {
  getDrawingSuggestion,
  getOpenDayMessage,
} from '../../../lib/Helpers/todayTextHelper';
import {useQueuedThemeDates} from '../../../lib/Hooks/useQueuedUploads';
import {spacing} from '../../../styles/layout';
import type {TodayResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import PostDrawingButton from '../../Controls/PostDrawingButton';

interface Props {
  today: TodayResponse;
  style: StyleProp<ViewStyle>;
}

export default function OpenDayPrompt({today, style}: Props) {
  const {label, subject} = getDrawingSuggestion(today);
  const message = getOpenDayMessage(today, useQueuedThemeDates());
  return (
    <View style={[styles.prompt, style]}>
      <View style={styles.suggestion}>
        <AppText variant="overline" color="onBannerSecondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong" color="onBanner">
          {subject}
        </AppText>
      </View>
      <PostDrawingButton variant="streak" isCompact style={styles.button} />
      {message && (
        <AppText
          variant="secondary"
          color="onBannerSecondary"
          style={styles.message}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
  },
  // The suggestion takes a shared row's spare width. A long one pushes the button to a full row.
  suggestion: {flexGrow: 100, flexShrink: 1},
  button: {flexGrow: 1},
  message: {width: '100%'},
});
