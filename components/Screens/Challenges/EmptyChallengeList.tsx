import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faBullseye} from '@fortawesome/free-solid-svg-icons/faBullseye';
import {faTrophy} from '@fortawesome/free-solid-svg-icons/faTrophy';
import {useNavigation} from '@react-navigation/native';
import type {ChallengeFilter} from '../../../lib/Helpers/challengeHelper';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';

const CONTENT_BY_FILTER = {
  inProgress: {
    icon: faBullseye,
    title: 'What will you practise?',
    message:
      'Draw 100 heads, try a month of ink, or set a goal of your own. You choose the pace.',
  },
  completed: {
    icon: faTrophy,
    title: 'None finished yet',
    message: "Reach a challenge's target and it takes its place here.",
  },
  archived: {
    icon: faBoxArchive,
    title: 'Nothing archived',
    message: 'Challenges you put away wait here, with their progress.',
  },
};

interface Props {
  filter: ChallengeFilter;
  onShowInProgress(): void;
}

export default function EmptyChallengeList({filter, onShowInProgress}: Props) {
  const navigation = useNavigation();
  return (
    <EmptyState {...CONTENT_BY_FILTER[filter]}>
      {filter === 'inProgress' ? (
        <Button
          label="Start a challenge"
          onPress={() => navigation.navigate('ChallengeForm')}
        />
      ) : (
        <Button
          label="See what's in progress"
          variant="secondary"
          onPress={onShowInProgress}
        />
      )}
    </EmptyState>
  );
}
