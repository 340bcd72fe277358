import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {useIsAdmin, useViewer} from '../../lib/Hooks/useViewer';
import type {RootStackParamList} from '../../types/Navigation';
import ChallengeFormModal from '../Modals/ChallengeForm/ChallengeFormModal';
import DeleteAccountModal from '../Modals/DeleteAccountModal';
import DrawingFormModal from '../Modals/DrawingForm/DrawingFormModal';
import EditDrawingModal from '../Modals/EditDrawing/EditDrawingModal';
import EditProfileModal from '../Modals/EditProfile/EditProfileModal';
import ImageViewerModal from '../Modals/ImageViewer/ImageViewerModal';
import PostedModal from '../Modals/Posted/PostedModal';
import PrizeWonModal from '../Modals/PrizeWonModal';
import ReportModal from '../Modals/Report/ReportModal';
import SignInModal from '../Modals/SignIn/SignInModal';
import ThemeFormModal from '../Modals/ThemeForm/ThemeFormModal';
import TimeZoneModal from '../Modals/TimeZoneModal';
import AchievementsScreen from '../Screens/Achievements/AchievementsScreen';
import ActivityScreen from '../Screens/Activity/ActivityScreen';
import AdminScreen from '../Screens/Admin/AdminScreen';
import ChallengeScreen from '../Screens/Challenges/ChallengeScreen';
import DrawingScreen from '../Screens/Drawing/DrawingScreen';
import MemberGalleryScreen from '../Screens/Gallery/MemberGalleryScreen';
import PrizeDrawScreen from '../Screens/PrizeDraw/PrizeDrawScreen';
import BlockedMembersScreen from '../Screens/Settings/BlockedMembersScreen';
import SettingsScreen from '../Screens/Settings/SettingsScreen';
import PastThemesScreen from '../Screens/Themes/PastThemesScreen';
import ThemeDrawingsScreen from '../Screens/Themes/ThemeDrawingsScreen';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Modals are cards that slide up: a native modal would cover dialogs and toasts.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
};

/** Screens that the viewer may no longer see are removed from the stack. */
export default function RootNavigator() {
  const viewer = useViewer();
  const isAdmin = useIsAdmin();
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Drawing" component={DrawingScreen} />
      <Stack.Screen name="MemberGallery" component={MemberGalleryScreen} />
      <Stack.Screen name="PastThemes" component={PastThemesScreen} />
      <Stack.Screen name="ThemeDrawings" component={ThemeDrawingsScreen} />
      <Stack.Screen
        name="ImageViewer"
        component={ImageViewerModal}
        options={{...MODAL_OPTIONS, animation: 'fade'}}
      />
      <Stack.Screen
        name="SignIn"
        component={SignInModal}
        options={MODAL_OPTIONS}
      />
      {viewer && (
        <>
          <Stack.Screen name="Achievements" component={AchievementsScreen} />
          <Stack.Screen name="Activity" component={ActivityScreen} />
          <Stack.Screen
            name="BlockedMembers"
            component={BlockedMembersScreen}
          />
          <Stack.Screen name="Challenge" component={ChallengeScreen} />
          <Stack.Screen name="PrizeDraw" component={PrizeDrawScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Group screenOptions={MODAL_OPTIONS}>
            <Stack.Screen name="ChallengeForm" component={ChallengeFormModal} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountModal} />
            <Stack.Screen name="DrawingForm" component={DrawingFormModal} />
            <Stack.Screen name="EditDrawing" component={EditDrawingModal} />
            <Stack.Screen name="EditProfile" component={EditProfileModal} />
            <Stack.Screen name="Posted" component={PostedModal} />
            <Stack.Screen name="PrizeWon" component={PrizeWonModal} />
            <Stack.Screen name="Report" component={ReportModal} />
            <Stack.Screen name="TimeZone" component={TimeZoneModal} />
          </Stack.Group>
        </>
      )}
      {isAdmin && (
        <>
          <Stack.Screen name="Admin" component={AdminScreen} />
          <Stack.Screen
            name="ThemeForm"
            component={ThemeFormModal}
            options={MODAL_OPTIONS}
          />
        </>
      )}
    </Stack.Navigator>
  );
}
