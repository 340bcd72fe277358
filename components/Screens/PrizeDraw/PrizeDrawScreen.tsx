import {formatDate} from '../../../lib/Helpers/dateHelper';
import {usePrizeDrawOverview} from '../../../lib/Hooks/usePrizeDraws';
import ErrorState from '../../Controls/ErrorState';
import PrizeDrawBanner from '../../Controls/PrizeDrawBanner';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import ScreenScrollView from '../../Controls/ScreenScrollView';
import SkeletonStack from '../../Controls/SkeletonStack';
import LatestWinners from './LatestWinners';
import PrizeDrawRules from './PrizeDrawRules';

export default function PrizeDrawScreen() {
  const {data: overview, error, refetch} = usePrizeDrawOverview();
  const unloadedState = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <SkeletonStack heights={[120, 260, 120]} />
  );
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
          unloadedState
        )}
      </ScreenScrollView>
    </Screen>
  );
}
