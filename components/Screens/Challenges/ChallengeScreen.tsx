import {faBullseye} from '@fortawesome/free-solid-svg-icons/faBullseye';
import {hasErrorCode} from '../../../lib/Helpers/errorHelper';
import {useChallenge} from '../../../lib/Hooks/useChallenges';
import type {RootScreenProps} from '../../../types/Navigation';
import NotFoundState from '../../Controls/NotFoundState';
import QueryFallback from '../../Controls/QueryFallback';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import ScreenScrollView from '../../Controls/ScreenScrollView';
import ChallengeFooter from './ChallengeFooter';
import ChallengeGrid from './ChallengeGrid';
import ChallengeMenuButton from './ChallengeMenuButton';

export default function ChallengeScreen({route}: RootScreenProps<'Challenge'>) {
  const {
    data: challenge,
    error,
    refetch,
  } = useChallenge(route.params.challengeId);
  const isNotFound = hasErrorCode(error, 'not_found');

  if (challenge && !isNotFound) {
    return (
      <Screen
        header={
          <ScreenHeader
            title="Challenge"
            trailing={<ChallengeMenuButton challenge={challenge} />}
          />
        }
        footer={<ChallengeFooter challenge={challenge} />}>
        <ChallengeGrid challenge={challenge} onRefresh={refetch} />
      </Screen>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Challenge" />}>
      <ScreenScrollView>
        {isNotFound ? (
          <NotFoundState
            icon={faBullseye}
            message="This challenge has been deleted."
          />
        ) : (
          <QueryFallback
            error={error}
            onRetry={refetch}
            skeletonHeights={[110, 200, 120]}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
