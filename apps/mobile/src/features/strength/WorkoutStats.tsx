import { calculateTotals } from '@cycling/core/strength/metrics';
import type { WorkoutEntry } from '@cycling/core/strength/workout';
import type { ReactNode } from 'react';
import { useUnits } from '../../context/useRider';
import { formatDuration, formatNumber } from '../../ui/format/numbers';
import { Grid } from '../../ui/layout';
import { Stat } from '../../ui/Stat';
import { VOLUME_TERM } from './labels';

interface WorkoutStatsProps {
  readonly durationSec: number | null;
  readonly entries: readonly WorkoutEntry[];
  readonly bodyWeightKg: number | null | undefined;
}

export function WorkoutStats({ durationSec, entries, bodyWeightKg }: WorkoutStatsProps): ReactNode {
  const { weight } = useUnits();
  const { volumeKg, workingSetCount } = calculateTotals(entries, bodyWeightKg ?? 0);
  return (
    <Grid columnCount={3}>
      <Stat label="Duration" value={formatDuration(durationSec)} />
      <Stat label="Volume" term={VOLUME_TERM} {...weight.getQuantity(volumeKg, 0)} />
      <Stat label="Working sets" value={formatNumber(workingSetCount)} />
    </Grid>
  );
}
