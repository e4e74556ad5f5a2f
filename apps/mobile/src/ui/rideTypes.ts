import { RIDE_TYPES, type RideType } from '@cycling/core/rides/streams';
import Bike from 'lucide-react-native/icons/bike';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ChoiceOption } from './Choice';
import type { IconSource } from './Icon';

export const RIDE_TYPE_STYLES: Record<RideType, { label: string; name: string; icon: IconSource }> =
  {
    outdoor: { label: 'Outdoor', name: 'Outdoor ride', icon: Bike },
    indoor: { label: 'Trainer', name: 'Trainer ride', icon: House },
    spin: { label: 'Spin', name: 'Spin class', icon: Users },
  };

export const RIDE_TYPE_OPTIONS: readonly ChoiceOption<RideType>[] = RIDE_TYPES.map((value) => ({
  value,
  ...RIDE_TYPE_STYLES[value],
}));
