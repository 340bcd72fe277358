import {Text, type TextProps} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {useColors} from '../../styles/theme';
import {
  DEFAULT_MAX_FONT_SCALE,
  maxFontScales,
  typography,
  type TextVariant,
} from '../../styles/typography';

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
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
