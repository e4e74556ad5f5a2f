import { registerRootComponent } from 'expo';
import { getApiUrl } from './src/adapters/apiUrl';
import { createDeviceServices } from './src/adapters/deviceServices';
import { registerOfflineCache } from './src/adapters/offlineCache';
import { App } from './src/shell/App';
import { createRuntime } from './src/shell/createRuntime';
import { registerBackgroundTasks } from './src/shell/registerBackgroundTasks';

// At module scope, because a headless launch mounts no component.
const runtime = createRuntime(createDeviceServices(getApiUrl()));
registerBackgroundTasks(runtime);
// Caching downloads every chunk, so it waits until start-up has what it needs.
void runtime.getSession().then(registerOfflineCache);

registerRootComponent(() => <App runtime={runtime} />);
