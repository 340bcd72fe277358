import {StyleSheet} from 'react-native';
import {
  buildWeekTally,
  describeWeekTally,
} from '../../../lib/Helpers/tallyHelper';
import {useToday} from '../../../lib/Hooks/useToday';
import AppText from '../../Controls/AppText';
import WeekTally from '../../Controls/WeekTally';
import StreakCounter from './StreakCounter';

interface Props {
  streak: number;
  postDate: string;
}

export default function StreakOutcome({streak, postDate}: Props) {
  const {data: today} = useToday();
  const marks = buildWeekTally(postDate, today?.recentPostDates ?? []);
  return (
    <>
      <StreakCounter streak={streak} />
      <WeekTally marks={marks} style={styles.tally} />
      {today && (
        <AppText color="onBannerSecondary" align="center">
          {describeWeekTally(marks, postDate, today.localDate)}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tally: {width: 140, height: 76},
});
