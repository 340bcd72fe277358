import {formatDate} from '../../../lib/Helpers/dateHelper';
import {usePrizeDrawOverview} from '../../../lib/Hooks/usePrizeDrawOverview';
import PrizeDrawBanner from '../../Controls/PrizeDrawBanner';
import QueryFallback from '../../Controls/QueryFallback';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import ScreenScrollView from '../../Controls/ScreenScrollView';
import LatestWinners from './LatestWinners';
import PrizeDrawRules from './PrizeDrawRules';

export default function PrizeDrawScreen() {
  const {data: overview, error, refetch} = usePrizeDrawOverview();
  return (
    <Screen header={<ScreenHeader title="Prize draw" />}>
      <ScreenScrollView onRefresh={refetch}>
        {overview ? (
          <>
            <PrizeDrawBanner
              overline={`${formatDate(overview.month, 'month')}'s prize`}
              title={overview.prizeDescription || 'To be announced'}
              message={`Drawn on or after ${formatDate(overview.closesAt, 'dayMonth')}`}
            />
            <PrizeDrawRules />
            <LatestWinners result={overview.latestResult} />
          </>
        ) : (
          <QueryFallback
            error={error}
            onRetry={refetch}
            skeletonHeights={[120, 260, 120]}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
