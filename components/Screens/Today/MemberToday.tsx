import {queryKeys} from '../../../lib/Helpers/queryKeyHelper';
import {useServices} from '../../../lib/Hooks/useServices';
import {useToday} from '../../../lib/Hooks/useToday';
import ErrorState from '../../Controls/ErrorState';
import QueuedUploadList from '../../Controls/QueuedUploadList';
import ScreenScrollView from '../../Controls/ScreenScrollView';
import SkeletonStack from '../../Controls/SkeletonStack';
import ReminderOffer from '../Settings/ReminderOffer';
import TimeZoneOffer from '../Settings/TimeZoneOffer';
import CalendarCard from './CalendarCard';
import MonthProgressCard from './MonthProgressCard';
import PrizeDrawBadge from './PrizeDrawBadge';
import StreakCard from './StreakCard';

const SKELETON_HEIGHTS = [150, 86, 312, 56];

export default function MemberToday() {
  const {queryClient} = useServices();
  const {data: today, error, refetch} = useToday();

  if (!today) {
    return (
      <ScreenScrollView>
        <QueuedUploadList />
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonStack heights={SKELETON_HEIGHTS} />
        )}
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView
      onRefresh={() =>
        queryClient.invalidateQueries({queryKey: queryKeys.progress.all})
      }>
      <StreakCard today={today} />
      <QueuedUploadList />
      <TimeZoneOffer />
      <ReminderOffer />
      <MonthProgressCard today={today} />
      <CalendarCard today={today} />
      <PrizeDrawBadge today={today} />
    </ScreenScrollView>
  );
}
