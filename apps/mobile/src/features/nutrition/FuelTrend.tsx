import { toEpochDay } from '@cycling/core/time/localDate';
import { type ReactNode, useMemo } from 'react';
import { Chart } from '../../ui/chart/Chart';
import type { ChartPoint, ChartSpec } from '../../ui/chart/chartSpec';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import type { FuelDay } from '../../use-cases/recovery/nutrition';

export function FuelTrend({ days }: { readonly days: readonly FuelDay[] }): ReactNode {
  const colors = useColors();
  const spec = useMemo((): ChartSpec => {
    const createPoints = (key: 'rideEnergyKcal' | 'dietaryEnergyKcal'): ChartPoint[] =>
      days.map((day) => [toEpochDay(day.localDate), day[key]]);
    return {
      series: [
        {
          name: 'Ride energy',
          type: 'bar',
          color: colors.violet,
          points: createPoints('rideEnergyKcal'),
        },
        {
          name: 'Eaten',
          type: 'line',
          color: colors.text,
          points: createPoints('dietaryEnergyKcal'),
        },
      ],
      xAxis: { kind: 'date' },
      yAxis: { unit: 'kcal' },
    };
  }, [days, colors]);
  return (
    <Section title={`Last ${days.length} days`}>
      {days.some((day) => day.rideEnergyKcal || day.dietaryEnergyKcal) ? (
        <Chart label="Intake and ride energy" spec={spec} />
      ) : (
        <Text color="muted">No meals or rides in this period.</Text>
      )}
      <Text variant="caption" color="muted">
        Ride energy is what riding cost on top of your body's daily needs. It comes from your power,
        and is estimated from the load of a ride without it.
      </Text>
    </Section>
  );
}
