import { toEpochDay } from '@cycling/core/time/localDate';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useUnits } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Card } from '../../ui/Card';
import { Chart } from '../../ui/chart/Chart';
import type { ChartSeries, ChartSpec } from '../../ui/chart/chartSpec';
import { createDoseBands } from '../../ui/chart/doseBands';
import type { Term } from '../../ui/Explained';
import {
  formatCount,
  formatNumber,
  formatQuantity,
  formatSigned,
  type Quantity,
} from '../../ui/format/numbers';
import { TERMS } from '../../ui/glossary';
import { Grid, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { type ColorName, useColors } from '../../ui/theme';
import {
  type IndexedMetric,
  loadWeightAndPower,
  type WeightAndPower,
} from '../../use-cases/insights/weightAndPower';
import { StartDateRow } from './StartDateRow';
import { createVerdict } from './verdict';

const METRICS: readonly {
  key: IndexedMetric;
  name: string;
  color: ColorName;
  sampleNoun: string;
  term?: Term;
}[] = [
  { key: 'weight', name: 'Weight trend', color: 'text', sampleNoun: 'weigh-in' },
  { key: 'power', name: '20-minute power', color: 'violet', sampleNoun: 'hard effort' },
  {
    key: 'wattsPerKg',
    name: 'W/kg',
    color: 'blue',
    sampleNoun: 'hard effort',
    term: TERMS.wattsPerKg,
  },
  {
    key: 'oneRepMax',
    name: 'Estimated 1RM',
    color: 'orange',
    sampleNoun: 'gym day',
    term: TERMS.oneRepMax,
  },
];

const METHOD_TERM: Term = {
  name: 'Weight and power',
  explanation:
    'Each line is a percentage of its value at the start date. Power and 1RM are your best of the four weeks before each point. Only hard efforts count: 20 minutes at 95% of your FTP, or at 85% on a ride with ten minutes in heart rate zone 5 or an effort you rated 8 or more. Power within 3% and weight within 1% count as unchanged.',
};

const STATUS_NOTES = {
  empty: 'Nothing logged',
  stale: 'Nothing recent',
  waiting: 'Too early',
  unconfirmed: 'Only one recent',
  ready: 'Mean of your lifts',
};

function WeightAndPowerView({ insight }: { readonly insight: WeightAndPower }): ReactNode {
  const colors = useColors();
  const { weight } = useUnits();
  const { series, periods, fromDate } = insight;
  const { headline, detail } = createVerdict(insight);
  const spec = useMemo((): ChartSpec => {
    const min = toEpochDay(insight.fromDate);
    const max = toEpochDay(insight.toDate);
    return {
      xAxis: { kind: 'date', min, max },
      yAxis: { unit: '%', fractionDigits: 1, includes: [95, 105] },
      series: METRICS.map(({ key, name, color }): ChartSeries => ({
        name,
        type: 'line',
        color: colors[color],
        isDashed: key === 'wattsPerKg',
        points: insight.series[key].points,
      })).filter(({ points }) => points.length > 1),
      bands: createDoseBands(insight.periods, min, max, colors),
      markers: [{ axis: 'y', value: 100 }],
    };
  }, [insight, colors]);

  function describeValues(key: IndexedMetric): string {
    const { values, status } = series[key];
    if (!values) return STATUS_NOTES[status];
    const getQuantity = (value: number): Quantity =>
      key === 'power'
        ? { value: formatNumber(value), unit: 'W' }
        : key === 'wattsPerKg'
          ? { value: formatNumber(value, 2), unit: 'W/kg' }
          : weight.getQuantity(value);
    return `${getQuantity(values.baseline).value} to ${formatQuantity(getQuantity(values.current))}`;
  }

  return (
    <>
      <Stack gap="xs">
        <Text variant="numeral">{headline}</Text>
        <Text>{detail}</Text>
      </Stack>
      {spec.series.length > 0 && (
        <Chart label="Weight and power since the start date" spec={spec} height={250} />
      )}
      <Grid columnCount={2} gap="sm">
        {METRICS.map(({ key, name, color, sampleNoun, term }) => {
          const { changeFraction, sampleCount } = series[key];
          return (
            <View key={key} style={{ flexGrow: 1, borderTopWidth: 4, borderColor: colors[color] }}>
              <Card>
                <Stat
                  label={name}
                  term={term}
                  value={formatSigned(changeFraction && 100 * changeFraction, 1)}
                  unit="%"
                  caption={`${describeValues(key)}\n${formatCount(sampleCount, sampleNoun)}`}
                />
              </Card>
            </View>
          );
        })}
      </Grid>
      <Text variant="caption" color="muted">
        {periods.length > 0 && spec.series.length > 0 && 'Shading marks each dose step, in mg. '}
        Changes that happen together need not cause each other.
      </Text>
      <StartDateRow fromDate={fromDate} />
    </>
  );
}

export function WeightAndPowerSection(): ReactNode {
  return (
    <Section title="Losing weight or losing power?" term={METHOD_TERM}>
      <QueryView query={useRiderQuery(loadWeightAndPower, [])} skeletonHeight={640}>
        {(insight) => <WeightAndPowerView insight={insight} />}
      </QueryView>
    </Section>
  );
}
