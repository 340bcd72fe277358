import {faUserCheck} from '@fortawesome/free-solid-svg-icons/faUserCheck';
import {StyleSheet} from 'react-native';
import {useBlockedMembers} from '../../../lib/Hooks/useBlocks';
import {spacing} from '../../../styles/layout';
import AppText from '../../Controls/AppText';
import EmptyState from '../../Controls/EmptyState';
import PagedList from '../../Controls/PagedList';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import SkeletonStack from '../../Controls/SkeletonStack';
import BlockedMemberRow from './BlockedMemberRow';

export default function BlockedMembersScreen() {
  const blockedMembers = useBlockedMembers();
  return (
    <Screen header={<ScreenHeader title="Blocked members" />}>
      <PagedList
        query={blockedMembers}
        keyExtractor={member => member.id}
        // The key stops a recycled cell from inheriting a pending request.
        renderItem={({item}) => (
          <BlockedMemberRow key={item.id} member={item} />
        )}
        ListHeaderComponent={
          blockedMembers.items?.length ? (
            <AppText color="textSecondary" style={styles.explanation}>
              You and these members don't see each other's drawings or comments
              in the app.
            </AppText>
          ) : null
        }
        skeleton={<SkeletonStack heights={[66, 66, 66]} />}
        emptyState={
          <EmptyState
            icon={faUserCheck}
            title="Nobody is blocked"
            message="If someone bothers you, block them from the menu in their gallery."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: {paddingBottom: spacing.gap},
});
