import { SECONDS_PER_HOUR } from '@cycling/core/time/localDate';
import type { ReactNode } from 'react';
import { useUnits } from '../../context/useRider';
import type { PeriodTotals } from '../../storage/rides/rideTotalsRepository';
import { formatNumber } from '../../ui/format/numbers';
import { Grid } from '../../ui/layout';
import { Stat } from '../../ui/Stat';

export function PeriodFigures({ totals }: { readonly totals: PeriodTotals }): ReactNode {
  const { distance } = useUnits();
  const hours = totals.movingSec / SECONDS_PER_HOUR;
  return (
    <Grid columnCount={3} gap="xs">
      <Stat label="Total load" value={formatNumber(totals.load)} />
      <Stat label="Total time" value={formatNumber(hours, hours < 100 ? 1 : 0)} unit="h" />
      <Stat label="Total distance" {...distance.getQuantity(totals.distanceM, 0)} />
    </Grid>
  );
}
