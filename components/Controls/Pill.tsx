import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {toneColors, type Tone} from '../../styles/colors';
import {radius, spacing} from '../../styles/layout';
import {useColors} from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconDefinition;
  style?: StyleProp<ViewStyle>;
}

export default function Pill({label, tone = 'info', icon, style}: Props) {
  const colors = useColors();
  const {fill, text} = toneColors[tone];
  return (
    <View style={[styles.pill, {backgroundColor: colors[fill]}, style]}>
      {icon && <Icon icon={icon} size={11} color={text} />}
      <AppText
        variant="smallStrong"
        color={text}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.tight,
    borderRadius: radius.pill,
  },
  label: {flexShrink: 1},
});
