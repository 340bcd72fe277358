import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faTrophy} from '@fortawesome/free-solid-svg-icons/faTrophy';
import {useNavigation} from '@react-navigation/native';
import {useViewer} from '../../../lib/Hooks/useViewer';
import IconButton from '../../Controls/IconButton';
import JoinPrompt from '../../Controls/JoinPrompt';
import Screen from '../../Controls/Screen';
import TabHeader from '../../Controls/TabHeader';
import Gallery from './Gallery';

const BENEFITS = [
  {
    icon: faImages,
    label: 'Month by month',
    description: "See how far you've come.",
  },
  {
    icon: faTrophy,
    label: 'Stats and achievements',
    description: 'Your streaks, months and likes.',
  },
  {
    icon: faLink,
    label: 'A page to share',
    description: 'One link that anyone can open.',
  },
];

export default function OwnGalleryScreen() {
  const navigation = useNavigation();
  const viewer = useViewer();
  const settingsButton = viewer && (
    <IconButton
      icon={faGear}
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen header={<TabHeader title="Gallery" trailing={settingsButton} />}>
      {viewer ? (
        <Gallery handle={viewer.handle} />
      ) : (
        <JoinPrompt title="A gallery of your own" benefits={BENEFITS} />
      )}
    </Screen>
  );
}
