import {useState, type ReactNode} from 'react';
import {getDefaultDrawMonth} from '../../../../lib/Helpers/prizeDrawHelper';
import {useAdminRefresh} from '../../../../lib/Hooks/useAdminRefresh';
import {useDrawMonths, usePrizeDraw} from '../../../../lib/Hooks/usePrizeDraws';
import QueryFallback from '../../../Controls/QueryFallback';
import Screen from '../../../Controls/Screen';
import ScreenScrollView from '../../../Controls/ScreenScrollView';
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
      <DrawDetail
        key={draw.data.month}
        draw={draw.data}
        header={header}
        // The default month can change, which would replace the winners.
        onDrawStart={setSelectedMonth}>
        <DrawMonthList
          months={months}
          selectedMonth={draw.data.month}
          onSelect={setSelectedMonth}
        />
      </DrawDetail>
    );
  }
  return (
    <Screen header={header}>
      <ScreenScrollView>
        <QueryFallback
          error={months.error ?? draw.error}
          onRetry={refreshAdminData}
          skeletonHeights={[100, 280, 72]}
        />
      </ScreenScrollView>
    </Screen>
  );
}
