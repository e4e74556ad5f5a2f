import type { LevelPoint } from '@cycling/core/medication/level';
import { formatDose } from '@cycling/core/medication/timeline';
import { getWallClockMs } from '@cycling/core/time/instant';
import { MS_PER_DAY } from '@cycling/core/time/localDate';
import { type ReactNode, useMemo } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Chart } from '../../ui/chart/Chart';
import type { ChartPoint, ChartSpec } from '../../ui/chart/chartSpec';
import type { Term } from '../../ui/Explained';
import { formatNumber, formatTrimmed } from '../../ui/format/numbers';
import { Row } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { loadMedicationLevel, type MedicationLevel } from '../../use-cases/medication/level';

const REFETCH_INTERVAL_MS = 60_000;

const LEVEL_TERM: Term = {
  name: 'Estimated level',
  explanation:
    'What remains of your logged doses if each halves with every half-life. It is not a measurement: real levels rise over hours or days and differ from person to person.',
};

const STEADY_STATE_TERM: Term = {
  name: 'Steady state',
  explanation:
    'Where the estimate settles if your current dose is repeated on schedule: lowest just before a dose, highest just after.',
};

function LevelView({ level }: { readonly level: MedicationLevel }): ReactNode {
  const colors = useColors();
  const { medication, levelMg, troughMg, peakMg, stepDoseMg } = level;
  const isTablet = medication.form === 'oral';
  const spec = useMemo((): ChartSpec => {
    const toDay = (atMs: number): number =>
      getWallClockMs(atMs, level.now.utcOffsetMin) / MS_PER_DAY;
    const toPoint = (point: LevelPoint): ChartPoint => [
      toDay(point.atMs),
      point.levelMg * (isTablet ? 100 / level.peakMg : 1),
    ];
    return {
      xAxis: { kind: 'date' },
      yAxis: isTablet ? { unit: '%', includes: [100] } : { unit: 'mg', fractionDigits: 2 },
      series: [
        {
          name: 'From logged doses',
          type: 'area',
          color: colors.blue,
          points: level.pastCurve.map(toPoint),
        },
        {
          name: 'If taken as scheduled',
          type: 'line',
          isDashed: true,
          color: colors.blue,
          points: level.scheduledCurve.map(toPoint),
        },
      ],
      markers: [{ axis: 'x', value: toDay(level.now.atMs), label: 'Now' }],
    };
  }, [level, isTablet, colors]);
  return (
    <>
      {isTablet ? (
        <Row align="flex-end" justify="space-between" wrap>
          <Stat
            size="large"
            label={`Of steady state at ${formatDose(stepDoseMg)}`}
            term={STEADY_STATE_TERM}
            value={formatNumber((100 * levelMg) / peakMg)}
            unit="%"
          />
          <Stat label="Dose-equivalent" value={formatTrimmed(levelMg, 1)} unit="mg" />
        </Row>
      ) : (
        <Row align="flex-end" justify="space-between" wrap>
          <Stat size="large" label="Estimate now" value={formatTrimmed(levelMg, 2)} unit="mg" />
          <Stat
            label={`Steady state at ${formatDose(stepDoseMg)}`}
            term={STEADY_STATE_TERM}
            value={`${formatTrimmed(troughMg, 2)}–${formatTrimmed(peakMg, 2)}`}
            unit="mg"
          />
        </Row>
      )}
      <Chart label="Estimated level" spec={spec} />
      <Text variant="caption" color="muted">
        {`An estimate from a half-life of ${medication.halfLifeH} hours, not medical advice.`}
        {isTablet &&
          ' The mg figure counts what you swallowed; the body may absorb only a small part of it.'}
      </Text>
    </>
  );
}

export function LevelSection({ medicationId }: { readonly medicationId: string }): ReactNode {
  const query = useRiderQuery(loadMedicationLevel, [medicationId], {
    refetchIntervalMs: REFETCH_INTERVAL_MS,
  });
  return (
    <Section title="Estimated level" term={LEVEL_TERM}>
      <QueryView query={query} skeletonHeight={350}>
        {(level) => <LevelView level={level} />}
      </QueryView>
    </Section>
  );
}
