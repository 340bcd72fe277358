import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {StyleSheet, View} from 'react-native';
import {type Tone, toneColors} from '../../styles/colors';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../styles/layout';
import {useColors} from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props {
  icon: IconDefinition;
  title: string;
  message?: string;
  tone?: Tone;
  onPress?(): void;
}

/** A status message on a tinted fill. */
export default function Callout({
  icon,
  title,
  message,
  tone = 'info',
  onPress,
}: Props) {
  const colors = useColors();
  const {fill, text} = toneColors[tone];
  const style = [styles.callout, {backgroundColor: colors[fill]}];
  const content = (
    <>
      <Icon icon={icon} size={22} color={text} />
      <View style={styles.text}>
        <AppText variant="label" color={text}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" color={text}>
            {message}
          </AppText>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon icon={faChevronRight} size={12} color={text} />
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  text: {flex: 1},
});
