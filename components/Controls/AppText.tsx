import {useContext} from 'react';
import {Text, type TextProps} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {useColors} from '../../styles/theme';
import {
  maxFontScales,
  typography,
  type TextVariant,
} from '../../styles/typography';
import {MaxFontScaleContext} from './FontScaleLimit';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export default function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props) {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        maxFontScale,
        maxFontScales[variant] ?? Infinity,
      )}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
