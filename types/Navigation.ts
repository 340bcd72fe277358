import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {PostedUpload} from './Uploads';

export type TabParamList = {
  Feed: undefined;
  Today: undefined;
  Challenges: undefined;
  Gallery: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Drawing: {drawingId: string};
  MemberGallery: {handle: string};
  PastThemes: undefined;
  ThemeDrawings: {month: string};
  ImageViewer: {drawingId: string};
  SignIn: {nextRoute: 'DrawingForm'} | undefined;

  Achievements: undefined;
  Activity: undefined;
  BlockedMembers: undefined;
  Challenge: {challengeId: string};
  PrizeDraw: undefined;
  Settings: undefined;
  ChallengeForm: {challengeId: string} | undefined;
  DeleteAccount: undefined;
  DrawingForm: {challengeId?: string; clientUploadId?: string} | undefined;
  EditDrawing: {drawingId: string};
  EditProfile: undefined;
  Posted: PostedUpload;
  PrizeWon: {month: string};
  Report: {targetType: 'drawing' | 'comment' | 'member'; targetId: string};
  TimeZone: undefined;

  Admin: undefined;
  ThemeForm: {month: string} | undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
