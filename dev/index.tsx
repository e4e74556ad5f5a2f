import '@expo/metro-runtime';
import { createDeviceServices } from '@cycling/mobile/src/adapters/deviceServices';
import { App } from '@cycling/mobile/src/shell/App';
import { createRuntime } from '@cycling/mobile/src/shell/createRuntime';
import { registerBackgroundTasks } from '@cycling/mobile/src/shell/registerBackgroundTasks';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { SimulatorLayout } from './panel/SimulatorLayout';
import { exposeSimulatorApi } from './simulatorApi';
import { createStandIns } from './standIns';

// Under Metro the server is on another port; an export of this entry is served by the server itself.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ?? (__DEV__ ? `http://${metroHost}:3000` : location.origin);

const standIns = createStandIns();
const runtime = createRuntime({ ...createDeviceServices(apiUrl), ...standIns });
registerBackgroundTasks(runtime);
exposeSimulatorApi(runtime, standIns);

registerRootComponent(() => (
  <SimulatorLayout runtime={runtime} standIns={standIns}>
    <App runtime={runtime} />
  </SimulatorLayout>
));
