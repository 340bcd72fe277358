import {faBullseye} from '@fortawesome/free-solid-svg-icons/faBullseye';
import {hasErrorCode} from '../../../lib/Helpers/errorHelper';
import {useChallenge} from '../../../lib/Hooks/useChallenges';
import type {RootScreenProps} from '../../../types/Navigation';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';
import ErrorState from '../../Controls/ErrorState';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import ScreenScrollView from '../../Controls/ScreenScrollView';
import SkeletonStack from '../../Controls/SkeletonStack';
import ChallengeFooter from './ChallengeFooter';
import ChallengeGrid from './ChallengeGrid';
import ChallengeMenuButton from './ChallengeMenuButton';

export default function ChallengeScreen({
  navigation,
  route,
}: RootScreenProps<'Challenge'>) {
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
        {!error && <SkeletonStack heights={[110, 200, 120]} />}
        {error && !isNotFound && <ErrorState error={error} onRetry={refetch} />}
        {isNotFound && (
          <EmptyState
            icon={faBullseye}
            tone="neutral"
            title="Not found"
            message="This challenge has been deleted.">
            <Button label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
