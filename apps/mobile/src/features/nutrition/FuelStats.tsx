import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { formatNumber } from '../../ui/format/numbers';
import { Grid } from '../../ui/layout';
import { Stat } from '../../ui/Stat';
import { type FuelDay, loadFuelDays } from '../../use-cases/recovery/nutrition';

const FUEL_DAY_COUNT = 14;

export function useFuelDays(): UseQueryResult<FuelDay[]> {
  return useRiderQuery(loadFuelDays, [FUEL_DAY_COUNT]);
}

export function FuelStats({ day }: { readonly day: FuelDay }): ReactNode {
  return (
    <Grid columnCount={3}>
      <Stat label="Eaten" value={formatNumber(day.dietaryEnergyKcal)} unit="kcal" />
      <Stat label="Ride energy" value={formatNumber(day.rideEnergyKcal)} unit="kcal" />
      <Stat label="Protein" value={formatNumber(day.proteinG)} unit="g" />
    </Grid>
  );
}
