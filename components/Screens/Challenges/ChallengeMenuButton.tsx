import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useNavigation} from '@react-navigation/native';
import {acceptsPost} from '../../../lib/Helpers/challengeHelper';
import {useChallengeActions} from '../../../lib/Hooks/useChallengeActions';
import {useLocalDate} from '../../../lib/Hooks/useLocalDate';
import type {MenuAction} from '../../../lib/Services/dialogService';
import type {ChallengeResponse} from '../../../types/ApiSchema';
import MenuButton from '../../Controls/MenuButton';

interface Props {
  challenge: ChallengeResponse;
}

export default function ChallengeMenuButton({challenge}: Props) {
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const {archiveChallenge, deleteChallenge, isPending, pauseChallenge} =
    useChallengeActions(challenge);

  function openForm(): void {
    navigation.navigate('ChallengeForm', {challengeId: challenge.id});
  }

  const actions: MenuAction[] = [
    {label: 'Edit challenge', icon: faPen, onPress: openForm},
  ];
  if (acceptsPost(challenge, localDate)) {
    actions.push({label: 'Pause', icon: faPause, onPress: pauseChallenge});
  }
  if (challenge.status !== 'archived') {
    actions.push({
      label: 'Archive',
      icon: faBoxArchive,
      onPress: archiveChallenge,
    });
  }
  actions.push({
    label: 'Delete challenge',
    icon: faTrash,
    isDestructive: true,
    onPress: deleteChallenge,
  });

  return (
    <MenuButton
      label="Challenge options"
      isDisabled={isPending}
      menuTitle={challenge.name}
      actions={actions}
    />
  );
}
