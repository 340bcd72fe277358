import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faUserShield} from '@fortawesome/free-solid-svg-icons/faUserShield';
import {useNavigation} from '@react-navigation/native';
import {useSignOut} from '../../../lib/Hooks/useSignOut';
import {useIsAdmin, useMember} from '../../../lib/Hooks/useViewer';
import {version} from '../../../package.json';
import AppText from '../../Controls/AppText';
import Avatar from '../../Controls/Avatar';
import DataExportRow from '../../Controls/DataExportRow';
import ListGroup from '../../Controls/ListGroup';
import ListRow from '../../Controls/ListRow';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import ScreenScrollView from '../../Controls/ScreenScrollView';
import SuspensionNotice from '../../Controls/SuspensionNotice';
import HabitSettings from './HabitSettings';
import PoliciesRow from './PoliciesRow';

export default function SettingsScreen() {
  const navigation = useNavigation();
  const member = useMember();
  const isAdmin = useIsAdmin();
  const signOut = useSignOut();

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScreenScrollView>
        {member.isSuspended ? (
          <SuspensionNotice />
        ) : (
          <>
            <ListGroup>
              <ListRow
                leading={<Avatar member={member} size={48} />}
                label={member.handle}
                description="Edit profile"
                onPress={() => navigation.navigate('EditProfile')}
              />
            </ListGroup>
            <HabitSettings />
          </>
        )}
        {isAdmin && (
          <ListGroup title="Community">
            <ListRow
              icon={faUserShield}
              label="Admin"
              onPress={() => navigation.navigate('Admin')}
            />
          </ListGroup>
        )}
        <ListGroup title="Your data">
          <DataExportRow />
          <ListRow
            icon={faBan}
            label="Blocked members"
            onPress={() => navigation.navigate('BlockedMembers')}
          />
          <PoliciesRow />
        </ListGroup>
        <ListGroup title="Account">
          <ListRow
            icon={faRightFromBracket}
            label="Sign out"
            onPress={signOut}
          />
          <ListRow
            icon={faTrash}
            label="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
        <AppText variant="secondary" color="textSecondary" align="center">
          Sketchtally {version}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
