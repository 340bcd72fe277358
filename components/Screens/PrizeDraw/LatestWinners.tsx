import {faTrophy} from '@fortawesome/free-solid-svg-icons/faTrophy';
import {formatDate} from '../../../lib/Helpers/dateHelper';
import {formatQuantity} from '../../../lib/Helpers/textHelper';
import type {PrizeDrawResult} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import ListGroup from '../../Controls/ListGroup';
import ListRow from '../../Controls/ListRow';
import MemberRow from '../../Controls/MemberRow';

interface Props {
  result: PrizeDrawResult | null;
}

export default function LatestWinners({result}: Props) {
  if (!result?.winners.length) {
    return (
      <ListGroup title="Winners">
        <ListRow
          icon={faTrophy}
          label="Winners appear here after each draw. You could be next."
        />
      </ListGroup>
    );
  }
  const {eligibleCount, month, winners} = result;
  return (
    <>
      <ListGroup
        title={`${formatDate(month, 'month')}'s ${winners.length === 1 ? 'winner' : 'winners'}`}>
        {winners.map(winner => (
          <MemberRow key={winner.id} member={winner} />
        ))}
      </ListGroup>
      <AppText variant="secondary" color="textSecondary">
        Picked from {formatQuantity(eligibleCount, 'member')} who drew every
        weekday.
      </AppText>
    </>
  );
}
