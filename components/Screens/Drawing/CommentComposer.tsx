import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {useNavigation} from '@react-navigation/native';
import type {Ref} from 'react';
import {TextInput, View} from 'react-native';
import {countCharacters, TEXT_LIMITS} from '../../../lib/Helpers/textHelper';
import {useCommentDraft} from '../../../lib/Hooks/useCommentDraft';
import {useIsOffline} from '../../../lib/Hooks/useIsOffline';
import {useViewer} from '../../../lib/Hooks/useViewer';
import {MIN_TOUCH_SIZE, spacing} from '../../../styles/layout';
import {createThemedStyles, useColors} from '../../../styles/theme';
import {DEFAULT_MAX_FONT_SCALE} from '../../../styles/typography';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';
import IconButton from '../../Controls/IconButton';
import InlineError from '../../Controls/InlineError';

const MIN_COUNTER_LENGTH = TEXT_LIMITS.comment - 100;

interface Props {
  inputRef: Ref<TextInput>;
  onSend(body: string): Promise<void>;
}

export default function CommentComposer({inputRef, onSend}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const viewer = useViewer();
  const isOffline = useIsOffline();
  const draft = useCommentDraft(onSend);
  const characterCount = countCharacters(draft.text);

  if (!viewer) {
    return (
      <Button
        label="Join to comment"
        isCompact
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  if (viewer.isSuspended) {
    return (
      <AppText variant="secondary" color="textSecondary" align="center">
        Comments are off while your account is suspended.
      </AppText>
    );
  }
  return (
    <>
      {(draft.errorMessage || characterCount >= MIN_COUNTER_LENGTH) && (
        <View style={styles.status}>
          <View style={styles.error}>
            <InlineError message={draft.errorMessage} />
          </View>
          <AppText variant="secondary" color="textSecondary">
            {characterCount}/{TEXT_LIMITS.comment}
          </AppText>
        </View>
      )}
      <View style={styles.row}>
        <TextInput
          ref={inputRef}
          aria-label="Comment"
          placeholder={isOffline ? 'Reconnect to comment' : 'Add a comment'}
          placeholderTextColor={colors.textSecondary}
          value={draft.text}
          onChangeText={draft.changeText}
          // A member who is typing when the connection drops keeps the keyboard.
          readOnly={isOffline && draft.text === ''}
          multiline
          maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
          style={styles.input}
        />
        <IconButton
          icon={faPaperPlane}
          label="Send comment"
          variant="selected"
          isDisabled={isOffline || draft.isSending}
          onPress={draft.submitDraft}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  error: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.small},
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 124,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    paddingBottom: spacing.gap,
    borderRadius: MIN_TOUCH_SIZE / 2,
    outlineColor: colors.accent,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    fontSize: 16,
  },
}));
