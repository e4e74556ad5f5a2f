import { PermissionsScreen } from '../../screens/account/PermissionsScreen';
import { SubscriptionScreen } from '../../screens/account/SubscriptionScreen';
import { ZonesScreen } from '../../screens/account/ZonesScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';

export const ACCOUNT_ROUTES = {
  Settings: SettingsScreen,
  Zones: ZonesScreen,
  Subscription: SubscriptionScreen,
  Permissions: PermissionsScreen,
};
