import type { ReactNode } from 'react';
import { useUnits } from '../../context/useRider';
import type { RideSource, RideSummary } from '../../storage/rides/schema';
import { formatDate, formatTime } from '../../ui/format/dates';
import { formatDuration } from '../../ui/format/numbers';
import { Row, Stack } from '../../ui/layout';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

const SOURCE_LABELS: Record<RideSource, string> = {
  recorded: 'Recorded',
  import: 'Imported',
  health: 'From health data',
  manual: 'Added by hand',
};

export function RideOverview({ ride }: { readonly ride: RideSummary }): ReactNode {
  const units = useUnits();
  return (
    <Stack>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="numeral">
          {ride.title}
        </Text>
        <Text variant="caption" color="muted">
          {`${formatDate(ride.localDate, 'full')} at ${formatTime(ride)} · ${SOURCE_LABELS[ride.source]}`}
        </Text>
      </Stack>
      <Row wrap gap="none">
        {ride.distanceM !== null && (
          <Stack style={{ flexGrow: 1, paddingRight: SPACE.md }}>
            <Stat size="large" label="Distance" {...units.distance.getQuantity(ride.distanceM)} />
          </Stack>
        )}
        <Stack style={{ flexGrow: 1 }}>
          <Stat size="large" label="Moving time" value={formatDuration(ride.movingSec)} />
        </Stack>
      </Row>
    </Stack>
  );
}
