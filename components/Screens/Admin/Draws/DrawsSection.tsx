import {type ReactNode, useState} from 'react';
import {getDefaultDrawMonth} from '../../../../lib/Helpers/prizeDrawHelper';
import {useAdminRefresh} from '../../../../lib/Hooks/useAdminRefresh';
import {useDrawMonths, usePrizeDraw} from '../../../../lib/Hooks/usePrizeDraws';
import ErrorState from '../../../Controls/ErrorState';
import Screen from '../../../Controls/Screen';
import ScreenScrollView from '../../../Controls/ScreenScrollView';
import SkeletonStack from '../../../Controls/SkeletonStack';
import DrawDetail from './DrawDetail';
import DrawMonthList from './DrawMonthList';

interface Props {
  header: ReactNode;
}

export default function DrawsSection({header}: Props) {
  const months = useDrawMonths();
  const refreshAdminData = useAdminRefresh();
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const draw = usePrizeDraw(
    selectedMonth ?? getDefaultDrawMonth(months.items ?? []),
  );

  if (draw.data) {
    return (
      <DrawDetail key={draw.data.month} draw={draw.data} header={header}>
        <DrawMonthList
          months={months}
          selectedMonth={draw.data.month}
          onSelect={setSelectedMonth}
        />
      </DrawDetail>
    );
  }
  const error = months.error ?? draw.error;
  return (
    <Screen header={header}>
      <ScreenScrollView>
        {error ? (
          <ErrorState error={error} onRetry={refreshAdminData} />
        ) : (
          <SkeletonStack heights={[100, 280, 72]} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
