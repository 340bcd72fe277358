import {useProgressRefresh, useToday} from '../../../lib/Hooks/useToday';
import {useMember} from '../../../lib/Hooks/useViewer';
import QueryFallback from '../../Controls/QueryFallback';
import ScreenScrollView from '../../Controls/ScreenScrollView';
import SuspensionNotice from '../../Controls/SuspensionNotice';
import CalendarCard from './CalendarCard';
import MonthProgressCard from './MonthProgressCard';
import PrizeDrawBadge from './PrizeDrawBadge';
import QueuedUploadList from './QueuedUploadList';
import ReminderOffer from './ReminderOffer';
import StreakCard from './StreakCard';
import TimeZoneOffer from './TimeZoneOffer';

export default function MemberToday() {
  const {isSuspended} = useMember();
  const refreshProgress = useProgressRefresh();
  const {data: today, error, refetch} = useToday();

  if (!today) {
    return (
      <ScreenScrollView>
        <QueuedUploadList />
        <QueryFallback
          error={error}
          onRetry={refetch}
          skeletonHeights={[150, 86, 312, 56]}
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView onRefresh={refreshProgress}>
      {isSuspended && <SuspensionNotice />}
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
