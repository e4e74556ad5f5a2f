import { clamp } from '@cycling/core/limits';
import { findLastValue } from '@cycling/core/rides/channels';
import type { SampleRange } from '@cycling/core/rides/segments';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useUnits } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import type { RideSummary } from '../../storage/rides/schema';
import { Button } from '../../ui/Button';
import { Chart } from '../../ui/chart/Chart';
import type { ChartBand } from '../../ui/chart/chartSpec';
import { Choice } from '../../ui/Choice';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { joinDetails } from '../../ui/format/details';
import { formatDuration, formatDurationWords } from '../../ui/format/numbers';
import { Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { trimRide } from '../../use-cases/rides/editRide';
import { loadRideStreams } from '../../use-cases/rides/rideDetail';
import type { StoredRide } from '../../use-cases/rides/storedRide';
import { RideMap } from './RideMap';
import { useRideCharts } from './useRideCharts';

type Bound = keyof SampleRange;

const STEPS_SEC = [-60, -5, 5, 60];

interface TrimControlsProps extends StoredRide {
  readonly range: SampleRange;
  readonly onChange: (range: SampleRange) => void;
}

function TrimControls({ ride, streams, range, onChange }: TrimControlsProps): ReactNode {
  const units = useUnits();
  const [bound, setBound] = useState<Bound>('endIndex');
  const { startIndex, endIndex } = range;
  const { distanceM } = streams.channels;
  const charts = useRideCharts(streams);
  // A drive home shows in speed, whereas a trainer's speed may be constant.
  const chart =
    charts.find(({ label }) => ride.type === 'outdoor' && label.startsWith('Speed')) ?? charts[0];
  const spec = useMemo(() => {
    const bands: ChartBand[] = [
      { axis: 'x', from: 0, to: startIndex, opacity: 0.4 },
      { axis: 'x', from: endIndex, to: ride.movingSec, opacity: 0.4 },
    ];
    return chart && { ...chart.spec, bands };
  }, [chart, startIndex, endIndex, ride.movingSec]);
  const keptDistance =
    distanceM &&
    units.distance.format(
      (findLastValue(distanceM, endIndex) ?? 0) - (findLastValue(distanceM, startIndex) ?? 0),
    );

  function moveBound(index: number): void {
    const [min, max] =
      bound === 'startIndex' ? [0, endIndex - 1] : [startIndex + 1, ride.movingSec];
    onChange({ ...range, [bound]: clamp(index, min, max) });
  }

  return (
    <Stack>
      <Text color="muted">
        Choose the start or the end, then drag it along the chart. The shaded part is removed.
      </Text>
      <Choice<Bound>
        label="Point to move"
        options={[
          { value: 'startIndex', label: `Start ${formatDuration(startIndex)}` },
          { value: 'endIndex', label: `End ${formatDuration(endIndex)}` },
        ]}
        value={bound}
        onChange={setBound}
      />
      {spec && (
        <Chart
          label="Part of the ride to keep"
          spec={spec}
          height={150}
          cursorX={range[bound]}
          onCursorChange={moveBound}
        />
      )}
      <Row gap="sm">
        {STEPS_SEC.map((stepSec) => (
          <Button
            key={stepSec}
            fill
            size="small"
            variant="secondary"
            label={(stepSec < 0 ? '−' : '+') + formatDuration(Math.abs(stepSec))}
            accessibleLabel={`${formatDurationWords(Math.abs(stepSec))} ${stepSec < 0 ? 'earlier' : 'later'}`}
            onPress={() => moveBound(range[bound] + stepSec)}
          />
        ))}
      </Row>
      <Text variant="heading" align="center" aria-live="polite">
        {`Keeps ${joinDetails(formatDuration(endIndex - startIndex), keptDistance)}`}
      </Text>
      {streams.channels.latitudeDeg && (
        <RideMap
          streams={streams}
          localDate={ride.localDate}
          markerIndex={Math.min(range[bound], ride.movingSec - 1)}
        />
      )}
    </Stack>
  );
}

export function TrimEditor({ ride }: { readonly ride: RideSummary }): ReactNode {
  const session = useSession();
  const { goBack } = useNavigation();
  const [range, setRange] = useState<SampleRange>({ startIndex: 0, endIndex: ride.movingSec });
  const [isConfirming, setIsConfirming] = useState(false);
  const removedSec = ride.movingSec - (range.endIndex - range.startIndex);
  return (
    <Screen
      title="Trim ride"
      footer={
        <Button label="Trim" isDisabled={removedSec === 0} onPress={() => setIsConfirming(true)} />
      }
    >
      <QueryView query={useRiderQuery(loadRideStreams, [ride.id])} skeletonHeight={400}>
        {(streams) =>
          streams && (
            <TrimControls ride={ride} streams={streams} range={range} onChange={setRange} />
          )
        }
      </QueryView>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={`Remove ${formatDurationWords(removedSec)}?`}
          message="The removed part cannot be brought back. Totals, best efforts and load are calculated again."
          confirmLabel="Remove"
          onConfirm={() => trimRide(session, ride.id, range).then(goBack)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
