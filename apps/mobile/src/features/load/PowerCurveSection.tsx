import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { PaidGate } from '../../context/paidFeature';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Chart } from '../../ui/chart/Chart';
import type { ChartSpec } from '../../ui/chart/chartSpec';
import { Choice } from '../../ui/Choice';
import { formatDate } from '../../ui/format/dates';
import { formatDurationWords, formatNumber, formatQuantity } from '../../ui/format/numbers';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { loadPowerCurves, type PowerCurves } from '../../use-cases/load/powerCurve';

const POWER_CURVE_TERM = {
  name: 'Power curve',
  explanation:
    'The highest average power you have held for each duration, from a sprint to two hours.',
};

const CURVES = [
  { key: 'recent', name: 'Last 90 days', type: 'area', color: 'violet', isDashed: false },
  { key: 'allTime', name: 'All time', type: 'line', color: 'outline', isDashed: true },
] as const;

const FIGURES = {
  powerW: { value: 'powerW', label: 'Watts', unit: 'W', fractionDigits: 0 },
  wattsPerKg: { value: 'wattsPerKg', label: 'W/kg', unit: 'W/kg', fractionDigits: 2 },
} as const;

const TICK_DURATIONS_SEC = [5, 15, 60, 300, 1200, 7200];
const DEFAULT_DURATION_SEC = 1200;

/** x is the natural logarithm of the duration in seconds. */
function getDurationSec(x: number): number {
  return Math.round(Math.exp(x));
}

function formatEffortDuration(durationSec: number): string {
  return durationSec % 60 === 0 ? formatDurationWords(durationSec) : `${durationSec} s`;
}

function PowerCurveChart({ curves }: { readonly curves: PowerCurves }): ReactNode {
  const colors = useColors();
  const { navigate } = useNavigation();
  const [figure, setFigure] = useState<keyof typeof FIGURES>('powerW');
  const [selectedSec, setSelectedSec] = useState(DEFAULT_DURATION_SEC);
  const durationSec = Math.min(selectedSec, curves.allTime.at(-1)!.durationSec);
  const { unit, fractionDigits } = FIGURES[figure];
  const spec = useMemo(
    (): ChartSpec => ({
      series: CURVES.map(({ key, color, ...style }) => ({
        ...style,
        color: colors[color],
        points: curves[key].map((point) => [Math.log(point.durationSec), point[figure]]),
      })),
      xAxis: {
        kind: 'number',
        ticks: TICK_DURATIONS_SEC.map(Math.log),
        formatValue: (x) => formatEffortDuration(getDurationSec(x)),
      },
      yAxis: FIGURES[figure],
    }),
    [curves, figure, colors],
  );
  return (
    <>
      <Choice
        label="Unit of power"
        options={Object.values(FIGURES)}
        value={figure}
        onChange={setFigure}
      />
      <Chart
        label="Best power by duration"
        spec={spec}
        height={220}
        cursorX={Math.log(durationSec)}
        onCursorChange={(x) => setSelectedSec(getDurationSec(x))}
      />
      <Stack gap="none">
        {CURVES.map(({ key, name }) => {
          const point = curves[key].find((effort) => effort.durationSec === durationSec);
          return (
            point && (
              <ListRow
                key={key}
                title={`${name}: best ${formatEffortDuration(durationSec)}`}
                subtitle={formatDate(point.localDate)}
                value={formatQuantity({ value: formatNumber(point[figure], fractionDigits), unit })}
                onPress={() => navigate('RideDetail', { rideId: point.rideId })}
              />
            )
          );
        })}
      </Stack>
    </>
  );
}

function PowerCurve(): ReactNode {
  return (
    <QueryView query={useRiderQuery(loadPowerCurves, [])} skeletonHeight={420}>
      {(curves) =>
        curves.allTime.length > 0 ? (
          <PowerCurveChart curves={curves} />
        ) : (
          <Text color="muted">
            Ride with a power meter or smart trainer, and your best efforts appear here.
          </Text>
        )
      }
    </QueryView>
  );
}

export function PowerCurveSection(): ReactNode {
  return (
    <Section title="Power curve" term={POWER_CURVE_TERM}>
      <PaidGate feature="powerCurve">
        <PowerCurve />
      </PaidGate>
    </Section>
  );
}
