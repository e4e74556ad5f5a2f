import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChartColumns from 'lucide-react-native/icons/chart-no-axes-column';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Sun from 'lucide-react-native/icons/sun';
import { BodyScreen } from '../screens/BodyScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { TrendsScreen } from '../screens/TrendsScreen';
import { WorkoutsScreen } from '../screens/WorkoutsScreen';
import { useIsTabRail } from '../ui/windowLayout';
import { renderScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';

const TAB_ICONS = {
  Today: Sun,
  History: Route,
  Trends: ChartLine,
  Workouts: ChartColumns,
  Body: Scale,
};

export const Tabs = createBottomTabNavigator({
  screenLayout: renderScreenLayout,
  tabBar: (props) => <TabBar {...props} icons={TAB_ICONS} />,
  screens: {
    Today: { screen: TodayScreen, linking: '' },
    History: HistoryScreen,
    Trends: TrendsScreen,
    Workouts: WorkoutsScreen,
    Body: BodyScreen,
  },
}).with(function TabNavigator({ Navigator }) {
  return (
    <Navigator
      screenOptions={{ headerShown: false, tabBarPosition: useIsTabRail() ? 'left' : 'bottom' }}
    />
  );
});
