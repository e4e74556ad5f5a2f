import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumns from 'lucide-react-native/icons/chart-no-axes-column';
import Sun from 'lucide-react-native/icons/sun';
import { TodayScreen } from '../screens/TodayScreen';
import { WorkoutsScreen } from '../screens/WorkoutsScreen';
import { useIsWideLayout } from '../ui/layout';
import { renderScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';

const TAB_ICONS = { Today: Sun, Workouts: ChartColumns };

export const Tabs = createBottomTabNavigator({
  screenLayout: renderScreenLayout,
  tabBar: (props) => <TabBar {...props} icons={TAB_ICONS} />,
  screens: {
    Today: { screen: TodayScreen, linking: '' },
    Workouts: WorkoutsScreen,
  },
}).with(function TabNavigator({ Navigator }) {
  return (
    <Navigator
      screenOptions={{ headerShown: false, tabBarPosition: useIsWideLayout() ? 'left' : 'bottom' }}
    />
  );
});
