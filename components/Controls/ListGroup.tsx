import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {spacing} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import AppText from './AppText';
import Card from './Card';

interface Props {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export default function ListGroup({title, children}: Props) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? (
        <AppText
          role="heading"
          variant="overline"
          color="textSecondary"
          style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {gap: spacing.small},
  title: {marginTop: spacing.tight},
  card: {paddingVertical: 0},
  divider: {borderTopWidth: 1, borderTopColor: colors.border},
}));
