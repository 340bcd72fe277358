import {faUserClock} from '@fortawesome/free-solid-svg-icons/faUserClock';
import {formatQuantity} from '../../../../lib/Helpers/textHelper';
import {useEligibleMembers} from '../../../../lib/Hooks/usePrizeDraws';
import type {PrizeDrawResponse} from '../../../../types/ApiSchema';
import ListGroup from '../../../Controls/ListGroup';
import ListRow from '../../../Controls/ListRow';
import MemberRow from '../../../Controls/MemberRow';
import QueryFallback from '../../../Controls/QueryFallback';
import NextPageButton from './NextPageButton';

interface Props {
  draw: PrizeDrawResponse;
}

export default function EligibleMemberList({draw}: Props) {
  const members = useEligibleMembers(draw.month);
  if (!members.items) {
    return (
      <QueryFallback
        error={members.error}
        onRetry={members.refetch}
        skeletonHeights={[280]}
      />
    );
  }
  const emptyMessage =
    draw.state === 'open'
      ? 'Members appear here once they have drawn every weekday of the month.'
      : 'Nobody is eligible, so this month has no draw.';
  return (
    <ListGroup title="Eligible">
      {members.items.map(member => (
        <MemberRow
          key={member.id}
          member={member}
          description={formatQuantity(member.drawingCount, 'drawing')}
        />
      ))}
      {members.items.length === 0 && (
        <ListRow icon={faUserClock} label={emptyMessage} />
      )}
      {members.hasNextPage && (
        <NextPageButton label="Show more members" query={members} />
      )}
    </ListGroup>
  );
}
