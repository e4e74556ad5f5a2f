import { useObservable } from '@cycling/mobile/src/context/useObservable';
import { Button } from '@cycling/mobile/src/ui/Button';
import { formatDuration, formatNumber } from '@cycling/mobile/src/ui/format/numbers';
import { Row, Stack } from '@cycling/mobile/src/ui/layout';
import { SwitchRow } from '@cycling/mobile/src/ui/ListRow';
import { Section } from '@cycling/mobile/src/ui/Section';
import { Text } from '@cycling/mobile/src/ui/Text';
import type { FakeWatch } from '@cycling/test/fakes/watch';
import type { ReactNode } from 'react';

function WatchFace({ watch }: { readonly watch: FakeWatch }): ReactNode {
  const { ride, sample, unsentRideCount } = useObservable(watch.display);
  const actions = ride
    ? {
        [ride.isPaused ? 'Resume' : 'Pause']: () =>
          watch.addCommand(ride.isPaused ? 'resume' : 'pause'),
        Finish: () => watch.addCommand('finish'),
      }
    : {
        'Start outdoor': () => watch.startRide('outdoor'),
        'Start trainer': () => watch.startRide('indoor'),
      };
  return (
    <>
      <Text variant="numeralSmall">
        {ride ? formatDuration(ride.movingSec) : 'No ride'} · {formatNumber(sample?.hr ?? null)} bpm
        · {formatNumber(sample?.powerW ?? null)} W
      </Text>
      {unsentRideCount > 0 && (
        <Text color="muted">Rides waiting for the phone: {unsentRideCount}</Text>
      )}
      <Row gap="sm">
        {Object.entries(actions).map(([label, onPress]) => (
          <Button
            key={label}
            fill
            variant="secondary"
            size="small"
            label={label}
            accessibleLabel={`${label} on the watch`}
            onPress={onPress}
          />
        ))}
      </Row>
    </>
  );
}

export function WatchControls({ watch }: { readonly watch: FakeWatch }): ReactNode {
  const { installation, isInRange, hasPowerMeter } = useObservable(watch.controls);
  const isPaired = installation === 'installed';
  return (
    <Section title="Watch">
      <Stack gap="none">
        <SwitchRow
          title="Watch paired"
          value={isPaired}
          onChange={(value) =>
            watch.updateControls({ installation: value ? 'installed' : 'unpaired' })
          }
        />
        <SwitchRow
          title="Watch in range"
          isDisabled={!isPaired}
          value={isInRange}
          onChange={(value) => watch.updateControls({ isInRange: value })}
        />
        <SwitchRow
          title="Meter paired with the watch"
          isDisabled={!isPaired}
          value={hasPowerMeter}
          onChange={(value) => watch.updateControls({ hasPowerMeter: value })}
        />
      </Stack>
      {isPaired && <WatchFace watch={watch} />}
    </Section>
  );
}
