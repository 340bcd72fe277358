import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faBullseye} from '@fortawesome/free-solid-svg-icons/faBullseye';
import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {radius} from '../../styles/layout';
import {useColors} from '../../styles/theme';
import type {AchievementCode} from '../../types/ApiSchema';
import Icon from './Icon';

const BADGES: Record<
  AchievementCode,
  {icon: IconDefinition; color: ColorName}
> = {
  first_drawing: {icon: faPenNib, color: 'badgeBlue'},
  streak_7: {icon: faFire, color: 'flame'},
  month_complete: {icon: faCalendarCheck, color: 'badgeGreen'},
  challenge_completed: {icon: faBullseye, color: 'badgeViolet'},
  streak_30: {icon: faBolt, color: 'badgeRose'},
  drawings_100: {icon: faImages, color: 'badgeTeal'},
};

export const ACHIEVEMENT_CODES = Object.keys(BADGES) as AchievementCode[];

interface Props {
  code: AchievementCode;
  isEarned: boolean;
  size: number;
}

/** A decorative disc in a ring. The caller supplies the achievement's name. */
export default function AchievementBadge({code, isEarned, size}: Props) {
  const colors = useColors();
  const {icon, color} = BADGES[code];
  const ringWidth = Math.ceil(size / 28);
  return (
    <View
      aria-hidden
      style={{width: size, height: size, padding: ringWidth * 2}}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.ring,
          {
            borderWidth: ringWidth,
            borderColor: colors[isEarned ? color : 'controlBorder'],
          },
        ]}
      />
      <View
        style={[
          styles.disc,
          {backgroundColor: colors[isEarned ? color : 'surfaceMuted']},
        ]}>
        <Icon
          icon={icon}
          size={Math.round(size * 0.4)}
          color={isEarned ? 'paper' : 'controlBorder'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {borderRadius: radius.pill, opacity: 0.4},
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
