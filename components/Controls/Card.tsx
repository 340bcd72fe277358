import {View, type ViewProps} from 'react-native';
import {radius, spacing} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';

interface Props extends ViewProps {
  variant?: 'surface' | 'banner';
}

export default function Card({
  variant = 'surface',
  style,
  ...viewProps
}: Props) {
  const styles = useStyles();
  return <View style={[styles[variant], style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  surface: {
    padding: 14,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  banner: {
    padding: spacing.gutter,
    overflow: 'hidden',
    borderRadius: radius.banner,
    backgroundColor: colors.banner,
  },
}));
