import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Sun from 'lucide-react-native/icons/sun';
import { TodayScreen } from '../screens/TodayScreen';
import { useIsWideLayout } from '../ui/layout';
import { renderScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';

const TAB_ICONS = { Today: Sun };

export const Tabs = createBottomTabNavigator({
  screenLayout: renderScreenLayout,
  tabBar: (props) => <TabBar {...props} icons={TAB_ICONS} />,
  screens: {
    Today: { screen: TodayScreen, linking: '' },
  },
}).with(function TabNavigator({ Navigator }) {
  return (
    <Navigator
      screenOptions={{ headerShown: false, tabBarPosition: useIsWideLayout() ? 'left' : 'bottom' }}
    />
  );
});
