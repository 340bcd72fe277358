import {formatDate} from '../../../../lib/Helpers/dateHelper';
import type {PagedQuery} from '../../../../lib/Hooks/usePagedQuery';
import type {Tone} from '../../../../styles/colors';
import type {PrizeDrawMonth, PrizeDrawState} from '../../../../types/ApiSchema';
import ListGroup from '../../../Controls/ListGroup';
import ListRow from '../../../Controls/ListRow';
import Pill from '../../../Controls/Pill';
import NextPageButton from './NextPageButton';

const STATE_PILLS: Record<PrizeDrawState, {label: string; tone: Tone}> = {
  open: {label: 'Open', tone: 'info'},
  closed: {label: 'Not drawn', tone: 'warning'},
  drawn: {label: 'Drawn', tone: 'success'},
};

interface Props {
  months: PagedQuery<PrizeDrawMonth>;
  selectedMonth: string;
  onSelect(month: string): void;
}

export default function DrawMonthList({
  months,
  selectedMonth,
  onSelect,
}: Props) {
  const otherMonths = months.items?.filter(
    ({month}) => month !== selectedMonth,
  );
  if (!otherMonths?.length) {
    return null;
  }
  return (
    <ListGroup title="Other months">
      {otherMonths.map(({month, state}) => (
        <ListRow
          key={month}
          label={formatDate(month, 'monthYear')}
          trailing={<Pill {...STATE_PILLS[state]} />}
          onPress={() => onSelect(month)}
        />
      ))}
      {months.hasNextPage && (
        <NextPageButton label="Show earlier months" query={months} />
      )}
    </ListGroup>
  );
}
