import type { Vital } from '@cycling/core/recovery/baseline';
import type { ReactNode } from 'react';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { RecoveryDay } from '../../use-cases/recovery/recoveryDays';
import { ConnectHealthButton } from './health/ConnectHealthButton';
import { MorningReadingButton } from './ManualEntryButtons';

export function VitalSource({
  vital,
  days,
}: {
  readonly vital: Vital;
  readonly days: readonly RecoveryDay[];
}): ReactNode {
  if (vital !== 'hrvMs' && vital !== 'restingHr') return null;
  const day = days.findLast((candidate) => candidate[vital] !== null);
  const source =
    vital === 'hrvMs'
      ? `${day?.hrvSource}, as ${day?.hrvMethod?.toUpperCase()}`
      : day?.restingHrSource;
  return (
    <Section title="Source">
      <Text>
        {day
          ? `${source}. Devices and methods differ, so each builds a normal range of its own.`
          : 'Wear a watch, ring or band overnight, or take a morning reading with a chest strap.'}
      </Text>
      {!day && <ConnectHealthButton />}
      <MorningReadingButton />
    </Section>
  );
}
