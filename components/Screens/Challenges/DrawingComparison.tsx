import {StyleSheet, View} from 'react-native';
import {formatChallengeDate} from '../../../lib/Helpers/challengeTextHelper';
import {useLocalDate} from '../../../lib/Hooks/useLocalDate';
import {spacing} from '../../../styles/layout';
import type {ChallengeThumbnail} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import DrawingTile from '../../Controls/DrawingTile';

interface Props {
  firstDrawing: ChallengeThumbnail;
  latestDrawing: ChallengeThumbnail;
}

export default function DrawingComparison({
  firstDrawing,
  latestDrawing,
}: Props) {
  const localDate = useLocalDate();
  const columns = [
    {label: 'First', drawing: firstDrawing},
    {label: 'Latest', drawing: latestDrawing},
  ];
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        How far you've come
      </AppText>
      <View style={styles.row}>
        {columns.map(({label, drawing}) => (
          <View key={label} style={styles.column}>
            <DrawingTile drawing={drawing} style={styles.tile} />
            <AppText variant="label">{label}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {formatChallengeDate(drawing.localDate, localDate)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.small},
  row: {flexDirection: 'row', gap: spacing.gap},
  column: {flex: 1},
  tile: {marginBottom: 6},
});
