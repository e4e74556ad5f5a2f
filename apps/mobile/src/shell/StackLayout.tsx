import type { NavigationHelpers, NavigationState, ParamListBase } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { RideBar } from '../features/recording/RideBar';

interface StackLayoutProps {
  readonly state: NavigationState;
  readonly navigation: NavigationHelpers<ParamListBase>;
  readonly children: ReactNode;
}

export function renderStackLayout({ state, navigation, children }: StackLayoutProps): ReactElement {
  return (
    <>
      {children}
      <RideBar
        isRideShown={state.routes[state.index]?.name === 'LiveRide'}
        onOpenRide={() => navigation.navigate('LiveRide', undefined, { pop: true })}
      />
    </>
  );
}
