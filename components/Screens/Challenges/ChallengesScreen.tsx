import {faBullseye} from '@fortawesome/free-solid-svg-icons/faBullseye';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {useViewer} from '../../../lib/Hooks/useViewer';
import Button from '../../Controls/Button';
import JoinPrompt from '../../Controls/JoinPrompt';
import Screen from '../../Controls/Screen';
import TabHeader from '../../Controls/TabHeader';
import ChallengeList from './ChallengeList';

const BENEFITS = [
  {
    icon: faBullseye,
    label: 'Pick a goal',
    description: '100 heads, or one of your own.',
  },
  {
    icon: faPause,
    label: 'Go at your pace',
    description: 'Pause when life gets busy.',
  },
  {
    icon: faImages,
    label: 'See yourself improve',
    description: 'First and latest, side by side.',
  },
];

export default function ChallengesScreen() {
  const navigation = useNavigation();
  const isMember = useViewer() !== null;
  const newChallengeButton = (
    <Button
      label="New challenge"
      icon={faPlus}
      isCompact
      onPress={() => navigation.navigate('ChallengeForm')}
    />
  );
  return (
    <Screen
      header={
        <TabHeader
          title="Challenges"
          trailing={isMember && newChallengeButton}
        />
      }>
      {isMember ? (
        <ChallengeList />
      ) : (
        <JoinPrompt title="Set your own challenge" benefits={BENEFITS} />
      )}
    </Screen>
  );
}
