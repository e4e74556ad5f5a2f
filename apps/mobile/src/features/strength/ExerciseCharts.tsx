import { groupBy } from '@cycling/core/collections';
import { sumTotals } from '@cycling/core/strength/metrics';
import { toEpochDay } from '@cycling/core/time/localDate';
import { type ReactNode, useMemo, useState } from 'react';
import { useToday, useUnits } from '../../context/useRider';
import { Chart } from '../../ui/chart/Chart';
import type { ChartPoint, ChartSpec } from '../../ui/chart/chartSpec';
import { TERMS } from '../../ui/glossary';
import { type ChartRange, RangeChoice } from '../../ui/RangeChoice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import type { ExerciseProgress } from '../../use-cases/strength/progress';
import { getScoreName, VOLUME_TERM } from './labels';

const RANGES: readonly ChartRange[] = [91, 365, 'all'];

function isWithinRange(ageDays: number, range: ChartRange): boolean {
  return range === 'all' || ageDays < range;
}

export function ExerciseCharts({ exercise: { kind }, entries }: ExerciseProgress): ReactNode {
  const colors = useColors();
  const { weight } = useUnits();
  const todayEpochDay = toEpochDay(useToday());
  const [range, setRange] = useState(() =>
    RANGES.find((candidate) =>
      isWithinRange(todayEpochDay - toEpochDay(entries.at(-1)!.localDate), candidate),
    )!,
  );
  const specs = useMemo((): Record<'score' | 'volume', ChartSpec> | null => {
    const days = [
      ...groupBy(
        entries.filter(({ bestScore }) => bestScore > 0),
        ({ localDate }) => toEpochDay(localDate),
      ),
    ].filter(([epochDay]) => isWithinRange(todayEpochDay - epochDay, range));
    if (days.length === 0) return null;
    const scorePoints = days.map(([epochDay, dayEntries]): ChartPoint => {
      const score = Math.max(...dayEntries.map(({ bestScore }) => bestScore));
      return [epochDay, kind === 'timed' ? score : weight.fromSi(score)];
    });
    const volumePoints = days.map(([epochDay, dayEntries]): ChartPoint => [
      epochDay,
      weight.fromSi(sumTotals(dayEntries).volumeKg),
    ]);
    const xAxis = { kind: 'date', min: days[0]![0] - 3, max: days.at(-1)![0] + 3 } as const;
    return {
      score: {
        xAxis,
        yAxis: { unit: kind === 'timed' ? 's' : weight.unit },
        series: [
          {
            name: getScoreName(kind),
            type: days.length > 1 ? 'line' : 'points',
            color: colors.orange,
            points: scorePoints,
          },
        ],
      },
      volume: {
        xAxis,
        yAxis: { unit: weight.unit },
        series: [{ name: 'Volume', type: 'bar', color: colors.blue, points: volumePoints }],
      },
    };
  }, [entries, kind, range, todayEpochDay, weight, colors]);

  return (
    <>
      <RangeChoice ranges={RANGES} value={range} onChange={setRange} />
      {specs ? (
        <Section title={getScoreName(kind)} term={kind === 'timed' ? undefined : TERMS.oneRepMax}>
          <Chart label={`${getScoreName(kind)} by day`} spec={specs.score} />
        </Section>
      ) : (
        <Text color="muted">No working sets in this range.</Text>
      )}
      {specs && kind !== 'timed' && (
        <Section title="Volume" term={VOLUME_TERM}>
          <Chart label="Volume by day" spec={specs.volume} height={160} />
        </Section>
      )}
    </>
  );
}
