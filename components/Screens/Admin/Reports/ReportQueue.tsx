import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {useAdminRefresh} from '../../../../lib/Hooks/useAdminRefresh';
import {useReportQueue} from '../../../../lib/Hooks/useModeration';
import EmptyState from '../../../Controls/EmptyState';
import PagedList from '../../../Controls/PagedList';
import SkeletonStack from '../../../Controls/SkeletonStack';
import OpenReportCard from './OpenReportCard';

export default function ReportQueue() {
  return (
    <PagedList
      query={useReportQueue()}
      onRefresh={useAdminRefresh()}
      keyExtractor={group => group.id}
      // The key stops a recycled cell from inheriting a pending request.
      renderItem={({item}) => <OpenReportCard key={item.id} group={item} />}
      skeleton={<SkeletonStack heights={[280, 200]} />}
      emptyState={
        <EmptyState
          icon={faCircleCheck}
          tone="success"
          title="All clear"
          message="No reports are waiting. New ones appear here."
        />
      }
    />
  );
}
