import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {StyleSheet, View} from 'react-native';
import {type Tone, toneColors} from '../../styles/colors';
import {radius} from '../../styles/layout';
import {useColors} from '../../styles/theme';
import Icon from './Icon';

interface Props {
  icon: IconDefinition;
  size: number;
  tone?: Tone;
}

export default function IconCircle({icon, size, tone = 'info'}: Props) {
  const colors = useColors();
  const {fill, text} = toneColors[tone];
  return (
    <View
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: colors[fill]},
      ]}>
      <Icon icon={icon} size={Math.round(size * 0.42)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
