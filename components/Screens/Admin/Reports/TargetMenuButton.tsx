import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {faUserSlash} from '@fortawesome/free-solid-svg-icons/faUserSlash';
import {useNavigation} from '@react-navigation/native';
import {describeTarget} from '../../../../lib/Helpers/moderationHelper';
import {useSuspension} from '../../../../lib/Hooks/useModeration';
import type {MenuAction} from '../../../../lib/Services/dialogService';
import type {ReportGroup} from '../../../../types/ApiSchema';
import MenuButton from '../../../Controls/MenuButton';

interface Props {
  target: ReportGroup;
}

export default function TargetMenuButton({target}: Props) {
  const {drawing, member} = target;
  const navigation = useNavigation();
  const suspension = useSuspension(member);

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

  return (
    <MenuButton
      label={`More options for ${describeTarget(target)}`}
      menuTitle={member.handle}
      actions={actions}
    />
  );
}
