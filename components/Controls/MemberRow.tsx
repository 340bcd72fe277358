import {useNavigation} from '@react-navigation/native';
import Avatar from './Avatar';
import ListRow from './ListRow';

interface Props {
  member: {handle: string; avatarUrl: string | null};
  description?: string;
}

/** A list row that opens a member's gallery. */
export default function MemberRow({member, description}: Props) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar member={member} />}
      label={member.handle}
      description={description}
      onPress={() =>
        navigation.navigate('MemberGallery', {handle: member.handle})
      }
    />
  );
}
