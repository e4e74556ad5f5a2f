import { registerRootComponent } from 'expo';
import { getApiUrl } from './src/adapters/apiUrl';
import { createDeviceServices } from './src/adapters/deviceServices';
import { App } from './src/shell/App';
import { createRuntime } from './src/shell/createRuntime';
import { registerBackgroundTasks } from './src/shell/registerBackgroundTasks';

// At module scope, because a headless launch mounts no component.
const runtime = createRuntime(createDeviceServices(getApiUrl()));
registerBackgroundTasks(runtime);

registerRootComponent(() => <App runtime={runtime} />);
