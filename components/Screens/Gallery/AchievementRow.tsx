import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  formatEarnedDate,
  sortEarnedFirst,
} from '../../../lib/Helpers/achievementHelper';
import {useViewerZone} from '../../../lib/Hooks/useLocalDate';
import {useServices} from '../../../lib/Hooks/useServices';
import {MIN_TOUCH_SIZE} from '../../../styles/layout';
import type {AchievementResponse} from '../../../types/ApiSchema';
import AchievementBadge, {
  ACHIEVEMENT_CODES,
} from '../../Controls/AchievementBadge';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';
import Touchable from '../../Controls/Touchable';

interface Props {
  earnedAchievements: AchievementResponse[];
  isOwn: boolean;
}

/** A badge opens Achievements for its owner. An earned one shows its name and date to anyone else. */
export default function AchievementRow({earnedAchievements, isOwn}: Props) {
  const {dialogs} = useServices();
  const navigation = useNavigation();
  const zone = useViewerZone();
  const badges = ACHIEVEMENT_CODES.map(code => {
    const {name, earnedAt = null} =
      earnedAchievements.find(earned => earned.code === code) ?? {};
    const label = earnedAt
      ? `${name}, earned ${formatEarnedDate(earnedAt, zone)}`
      : 'Not earned yet';
    return {code, earnedAt, label};
  });

  function openAchievements(): void {
    navigation.navigate('Achievements');
  }

  return (
    <View>
      <View style={[styles.row, styles.titleRow]}>
        <AppText role="heading" variant="heading">
          Achievements
        </AppText>
        {isOwn && (
          <Button
            label="See all"
            variant="link"
            isCompact
            onPress={openAchievements}
          />
        )}
      </View>
      <View style={styles.row}>
        {sortEarnedFirst(badges).map(({code, earnedAt, label}) => {
          const badge = (
            <AchievementBadge
              key={code}
              code={code}
              isEarned={earnedAt !== null}
              size={46}
            />
          );
          return isOwn || earnedAt ? (
            <Touchable
              key={code}
              aria-label={label}
              onPress={
                isOwn ? openAchievements : () => dialogs.showToast(label)
              }>
              {badge}
            </Touchable>
          ) : (
            badge
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  titleRow: {alignContent: 'center', minHeight: MIN_TOUCH_SIZE, marginTop: 2},
});
