import {
  buildWeekTally,
  describeWeekTally,
} from '../../../lib/Helpers/tallyHelper';
import {useToday} from '../../../lib/Hooks/useToday';
import AppText from '../../Controls/AppText';
import StreakCounter from './StreakCounter';
import WeekTally from './WeekTally';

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
      <WeekTally marks={marks} />
      {today && (
        <AppText color="onBannerSecondary" align="center">
          {describeWeekTally(marks, postDate, today.localDate)}
        </AppText>
      )}
    </>
  );
}
