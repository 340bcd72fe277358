import {StyleSheet} from 'react-native';
import {useBlockMember} from '../../../lib/Hooks/useBlocks';
import {spacing} from '../../../styles/layout';
import type {MemberSummary} from '../../../types/ApiSchema';
import Avatar from '../../Controls/Avatar';
import Button from '../../Controls/Button';
import Card from '../../Controls/Card';
import ListRow from '../../Controls/ListRow';

interface Props {
  member: MemberSummary;
}

export default function BlockedMemberRow({member}: Props) {
  const {isPending, unblockMember} = useBlockMember();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar member={member} size={40} />}
        label={member.handle}
        trailing={
          <Button
            label="Unblock"
            accessibilityLabel={`Unblock ${member.handle}`}
            variant="secondary"
            isCompact
            isDisabled={isPending}
            onPress={() => unblockMember(member.handle)}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: spacing.small, paddingVertical: 0},
});
