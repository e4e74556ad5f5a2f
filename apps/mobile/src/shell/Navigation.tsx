import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useHasProfile } from '../context/useRider';
import { OnboardingScreen } from '../screens/account/OnboardingScreen';
import { useColors } from '../ui/theme';
import { ACCOUNT_ROUTES } from './routes/accountRoutes';
import { BODY_ROUTES } from './routes/bodyRoutes';
import { INTEGRATION_ROUTES } from './routes/integrationRoutes';
import { RECOVERY_ROUTES } from './routes/recoveryRoutes';
import { RECORDING_ROUTES } from './routes/recordingRoutes';
import { RIDE_ROUTES } from './routes/rideRoutes';
import { STRENGTH_ROUTES } from './routes/strengthRoutes';
import { TRANSFER_ROUTES } from './routes/transferRoutes';
import { WORKOUT_ROUTES } from './routes/workoutRoutes';
import { renderScreenLayout } from './ScreenLayout';
import { renderStackLayout } from './StackLayout';
import { Tabs } from './Tabs';

function useNeedsProfile(): boolean {
  return !useHasProfile();
}

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: renderStackLayout,
  screenLayout: renderScreenLayout,
  groups: {
    onboarding: {
      if: useNeedsProfile,
      screens: { Onboarding: { screen: OnboardingScreen, linking: 'welcome' } },
    },
    rider: {
      if: useHasProfile,
      screens: {
        Tabs,
        ...ACCOUNT_ROUTES,
        ...BODY_ROUTES,
        ...INTEGRATION_ROUTES,
        ...RECOVERY_ROUTES,
        ...RECORDING_ROUTES,
        ...RIDE_ROUTES,
        ...STRENGTH_ROUTES,
        ...TRANSFER_ROUTES,
        ...WORKOUT_ROUTES,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation everywhere
  interface RootNavigator extends RootStackType {}
}

const StaticNavigation = createStaticNavigation(RootStack);

const HOME_STATE = { routes: [{ name: 'Tabs' }] };

/** Only the first session opens the launch URL; a later one would reopen the screen of the sign-out. */
export function Navigation({ isFirstSession }: { readonly isFirstSession: boolean }): ReactNode {
  const { background } = useColors();
  return (
    <StaticNavigation
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      linking={{
        enabled: 'auto',
        prefixes: ['cyclingtracker://'],
        config: { initialRouteName: 'Tabs' },
      }}
      initialState={isFirstSession ? undefined : HOME_STATE}
      documentTitle={{ enabled: false }}
    />
  );
}
