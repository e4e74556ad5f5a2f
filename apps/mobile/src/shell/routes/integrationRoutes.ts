import { PlatformsScreen } from '../../screens/integrations/PlatformsScreen';

export const INTEGRATION_ROUTES = { Platforms: PlatformsScreen };
