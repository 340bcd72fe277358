import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {faUserSlash} from '@fortawesome/free-solid-svg-icons/faUserSlash';
import {useNavigation} from '@react-navigation/native';
import {describeTarget} from '../../../../lib/Helpers/moderationHelper';
import {useSuspension} from '../../../../lib/Hooks/useModeration';
import {useServices} from '../../../../lib/Hooks/useServices';
import type {MenuAction} from '../../../../lib/Services/dialogService';
import type {ReportGroup} from '../../../../types/ApiSchema';
import IconButton from '../../../Controls/IconButton';

interface Props {
  target: ReportGroup;
}

export default function TargetMenuButton({target}: Props) {
  const {drawing, member} = target;
  const {dialogs} = useServices();
  const navigation = useNavigation();
  const suspension = useSuspension(member);

  function showMenu(): void {
    const actions: MenuAction[] = [
      {
        label: 'Open gallery',
        icon: faUser,
        onPress: () =>
          navigation.navigate('MemberGallery', {handle: member.handle}),
      },
    ];
    if (drawing?.status === 'visible') {
      actions.push({
        label: 'Open drawing',
        icon: faImage,
        onPress: () => navigation.navigate('Drawing', {drawingId: drawing.id}),
      });
    }
    if (!member.isSuspended) {
      actions.push({
        label: 'Suspend member',
        icon: faUserSlash,
        isDestructive: true,
        onPress: suspension.execute,
      });
    }
    dialogs.showMenu(member.handle, actions);
  }

  return (
    <IconButton
      icon={faEllipsis}
      label={`More options for ${describeTarget(target)}`}
      onPress={showMenu}
    />
  );
}
