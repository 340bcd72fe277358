import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {getPrintSize} from '../../../lib/Helpers/printSizeHelper';
import {useAnnouncement} from '../../../lib/Hooks/useAnnouncement';
import {useMediaUrl} from '../../../lib/Hooks/useMediaUrl';
import type {RootScreenProps} from '../../../types/Navigation';
import AchievementBadge from '../../Controls/AchievementBadge';
import CelebrationScreen from '../../Controls/CelebrationScreen';
import Print from '../../Controls/Print';
import ChallengeOutcome from './ChallengeOutcome';
import GalleryOutcome from './GalleryOutcome';
import OutcomeRow, {OUTCOME_ICON_SIZE} from './OutcomeRow';
import StreakOutcome from './StreakOutcome';

// The print's long edge as a share of the screen height. It is smaller when rows follow.
const PRINT_HEIGHT_RATIO = 0.29;
const COMPACT_PRINT_HEIGHT_RATIO = 0.2;

export default function PostedModal({route}: RootScreenProps<'Posted'>) {
  const {result, challengeIds} = route.params;
  const getMediaUrl = useMediaUrl();
  const frame = useSafeAreaFrame();
  useAnnouncement('Drawing posted');

  const hasRows = result.earnedAchievements.length + challengeIds.length > 0;
  const longEdge =
    frame.height * (hasRows ? COMPACT_PRINT_HEIGHT_RATIO : PRINT_HEIGHT_RATIO);

  return (
    <CelebrationScreen
      key={result.id}
      hero={
        <Print
          source={{uri: getMediaUrl(result.thumbnailKey)}}
          {...getPrintSize(result, longEdge)}
          rotationDegrees={-4}
        />
      }>
      {result.themeMonth && result.currentStreak > 0 ? (
        <StreakOutcome
          streak={result.currentStreak}
          postDate={result.localDate}
        />
      ) : (
        <GalleryOutcome />
      )}
      {challengeIds.map(challengeId => (
        <ChallengeOutcome
          key={challengeId}
          challengeId={challengeId}
          result={result}
        />
      ))}
      {result.earnedAchievements.map(({code, name}) => (
        <OutcomeRow
          key={code}
          icon={
            <AchievementBadge code={code} isEarned size={OUTCOME_ICON_SIZE} />
          }
          label="New achievement"
          title={name}
        />
      ))}
    </CelebrationScreen>
  );
}
