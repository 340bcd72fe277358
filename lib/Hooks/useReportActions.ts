import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {useNavigation} from '@react-navigation/native';
import type {MemberSummary} from '../../types/ApiSchema';
import type {MenuAction} from '../Services/dialogService';
import {useBlockMember} from './useBlocks';
import {useRequireMember} from './useViewer';

/** Returns the Report and Block menu actions for another member's drawing or comment. */
export function useReportActions(
  targetType: 'drawing' | 'comment',
  targetId: string,
  owner: MemberSummary,
  onBlocked?: () => void,
): MenuAction[] {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const {blockMember} = useBlockMember();
  return [
    {
      label: 'Report',
      icon: faFlag,
      onPress: () =>
        requireMember(() =>
          navigation.navigate('Report', {targetType, targetId}),
        ),
    },
    {
      label: `Block ${owner.handle}`,
      icon: faBan,
      isDestructive: true,
      onPress: () => requireMember(() => blockMember(owner.handle, onBlocked)),
    },
  ];
}
