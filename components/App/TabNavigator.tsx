import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {TabParamList} from '../../types/Navigation';
import ChallengesScreen from '../Screens/Challenges/ChallengesScreen';
import FeedScreen from '../Screens/Feed/FeedScreen';
import OwnGalleryScreen from '../Screens/Gallery/OwnGalleryScreen';
import TodayScreen from '../Screens/Today/TodayScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Challenges" component={ChallengesScreen} />
      <Tab.Screen name="Gallery" component={OwnGalleryScreen} />
    </Tab.Navigator>
  );
}
