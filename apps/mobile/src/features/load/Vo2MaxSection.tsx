import type { Vo2MaxEstimate } from '@cycling/core/load/estimates';
import { type DateRange, toEpochDay } from '@cycling/core/time/localDate';
import { type ReactNode, useMemo } from 'react';
import { PaidGate } from '../../context/paidFeature';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Chart } from '../../ui/chart/Chart';
import type { ChartSeries, ChartSpec } from '../../ui/chart/chartSpec';
import { formatNumber } from '../../ui/format/numbers';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { useColors } from '../../ui/theme';
import { loadVo2MaxTrend } from '../../use-cases/load/trends';

const UNIT = 'ml/kg/min';
const VO2_MAX_TERM = {
  name: 'VO2 max',
  explanation:
    'The most oxygen your body can use, estimated from your max and resting heart rates, so trust the trend more than the number.',
};

function Vo2MaxChart({ estimates }: { readonly estimates: readonly Vo2MaxEstimate[] }): ReactNode {
  const colors = useColors();
  const { vo2Max, isMeasured } = estimates.at(-1)!;
  const spec = useMemo((): ChartSpec => {
    // Separate lines, so that a change of source does not read as a change in fitness.
    const series = [true, false].map((showsMeasured): ChartSeries => ({
      name: showsMeasured ? 'From measured resting heart rate' : 'From your profile',
      type: 'line',
      color: showsMeasured ? colors.green : colors.outline,
      isDashed: !showsMeasured,
      points: estimates.map((day) => [
        toEpochDay(day.localDate),
        day.isMeasured === showsMeasured ? day.vo2Max : null,
      ]),
    }));
    return {
      series: series.filter(({ points }) => points.some(([, y]) => y !== null)),
      xAxis: { kind: 'date' },
      yAxis: { unit: UNIT, fractionDigits: 1, includes: [vo2Max - 2, vo2Max + 2] },
    };
  }, [estimates, vo2Max, colors]);
  return (
    <>
      <Stat
        label="Estimated today"
        value={formatNumber(vo2Max, 1)}
        unit={UNIT}
        caption={
          isMeasured
            ? undefined
            : 'Measure your resting heart rate with a wearable or a morning reading, and this follows your fitness.'
        }
      />
      <Chart label="Estimated VO2 max by day" spec={spec} height={160} />
    </>
  );
}

function Vo2MaxTrend({ range }: { readonly range: DateRange }): ReactNode {
  const query = useRiderQuery(loadVo2MaxTrend, [range], { keepsPreviousData: true });
  return (
    <QueryView query={query} skeletonHeight={250}>
      {(estimates) => <Vo2MaxChart estimates={estimates} />}
    </QueryView>
  );
}

export function Vo2MaxSection({ range }: { readonly range: DateRange }): ReactNode {
  return (
    <Section title="VO2 max" term={VO2_MAX_TERM}>
      <PaidGate feature="vo2Max">
        <Vo2MaxTrend range={range} />
      </PaidGate>
    </Section>
  );
}
