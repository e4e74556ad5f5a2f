import { useObservable } from '@cycling/mobile/src/context/useObservable';
import { Button } from '@cycling/mobile/src/ui/Button';
import { formatCount } from '@cycling/mobile/src/ui/format/numbers';
import { Grid, Stack } from '@cycling/mobile/src/ui/layout';
import { SwitchRow } from '@cycling/mobile/src/ui/ListRow';
import { Section } from '@cycling/mobile/src/ui/Section';
import { Text } from '@cycling/mobile/src/ui/Text';
import type { Runtime } from '@cycling/mobile/src/use-cases/runtime';
import type { FakeHealthSource } from '@cycling/test/fakes/healthSource';
import type { ReactNode } from 'react';
import { addHealthNights, addHealthRide } from '../demo/fillHealthStore';

export function HealthControls({
  runtime,
  source,
}: {
  readonly runtime: Runtime;
  readonly source: FakeHealthSource;
}): ReactNode {
  const { isLocked, isReadDenied } = useObservable(source.state);
  const writtenRides = useObservable(source.writtenRides);
  const actions: Record<string, () => void> = {
    'Add last night': () => addHealthNights(runtime, 1),
    'Add 6 nights': () => addHealthNights(runtime, 6),
    'Add a year': () => addHealthNights(runtime, 365),
    'Add a ride': () => addHealthRide(runtime),
    'Expire tokens': source.expireChangeTokens,
  };

  function changeStore(applyChange: () => void): void {
    applyChange();
    void runtime.getSession().then((session) => session?.healthSync.syncNow());
  }

  return (
    <Section title="Health store">
      <Grid columnCount={2} gap="sm">
        {Object.entries(actions).map(([label, action]) => (
          <Button
            key={label}
            variant="secondary"
            size="small"
            label={label}
            onPress={() => changeStore(action)}
          />
        ))}
      </Grid>
      <Stack gap="none">
        <SwitchRow
          title="Phone locked"
          value={isLocked}
          onChange={(value) => changeStore(() => source.updateState({ isLocked: value }))}
        />
        <SwitchRow
          title="Reads denied"
          value={isReadDenied}
          onChange={(value) => changeStore(() => source.updateState({ isReadDenied: value }))}
        />
      </Stack>
      <Text variant="caption" color="muted">
        The app reads this after "Connect health data". It has written{' '}
        {formatCount(writtenRides.length, 'ride')}.
      </Text>
    </Section>
  );
}
