import { HIDDEN_DISTANCE_M } from '@cycling/core/rides/hideRouteEnds';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useUnits } from '../../context/useRider';
import { useRiderMutation } from '../../context/useRiderMutation';
import { useSetting } from '../../context/useSetting';
import { SwitchRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { HIDE_ROUTE_ENDS_SETTING, setRoutePrivacy } from '../../use-cases/uploads/routePrivacy';

export function PrivacySection(): ReactNode {
  const [hidesRouteEnds] = useSetting(HIDE_ROUTE_ENDS_SETTING);
  const { distance } = useUnits();
  const privacyChange = useRiderMutation(setRoutePrivacy);
  return (
    <Section title="Privacy" gap="sm">
      <SwitchRow
        icon={MapPinOff}
        title="Hide where I start and finish"
        subtitle={`Leaves the first and last ${distance.format(HIDDEN_DISTANCE_M)} of the route out of uploads and exports.`}
        value={hidesRouteEnds ?? false}
        onChange={privacyChange.run}
      />
      <Text variant="caption" color="muted">
        An upload holds the ride's title, route and sensor data. Your weight, medication and
        recovery are never part of it.
      </Text>
    </Section>
  );
}
