import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {useNavigation} from '@react-navigation/native';
import {hasErrorCode} from '../../../lib/Helpers/errorHelper';
import {useBlockMember} from '../../../lib/Hooks/useBlocks';
import {useGallery, useShareGallery} from '../../../lib/Hooks/useGallery';
import {useRequireMember, useViewer} from '../../../lib/Hooks/useViewer';
import MenuButton from '../../Controls/MenuButton';

interface Props {
  handle: string;
}

/** Share, Report and Block, for another member's gallery. */
export default function MemberMenuButton({handle}: Props) {
  const navigation = useNavigation();
  const viewer = useViewer();
  const requireMember = useRequireMember();
  const shareGallery = useShareGallery();
  const {blockMember, unblockMember} = useBlockMember();
  const {data: gallery, error} = useGallery(handle);
  if (
    !gallery ||
    gallery.id === viewer?.id ||
    hasErrorCode(error, 'not_found')
  ) {
    return null;
  }

  const toggleBlock = gallery.isBlocked ? unblockMember : blockMember;
  const actions = [
    {
      label: 'Share',
      icon: faArrowUpFromBracket,
      onPress: () => shareGallery(gallery),
    },
    {
      label: 'Report',
      icon: faFlag,
      onPress: () =>
        requireMember(() =>
          navigation.navigate('Report', {
            targetType: 'member',
            targetId: gallery.id,
          }),
        ),
    },
    {
      label: gallery.isBlocked ? 'Unblock' : 'Block',
      icon: faBan,
      isDestructive: !gallery.isBlocked,
      onPress: () => requireMember(() => toggleBlock(gallery.handle)),
    },
  ];
  return (
    <MenuButton
      label="Gallery options"
      menuTitle={gallery.handle}
      actions={actions}
    />
  );
}
