import { LOAD_PER_WORKING_SET } from '@cycling/core/recovery/scores';
import type { ReactNode } from 'react';
import { formatCount, formatNumber } from '../../ui/format/numbers';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { RecoveryDay } from '../../use-cases/recovery/recoveryDays';

export function StrainComponents({
  day: { training, workingSetCount },
}: {
  readonly day: RecoveryDay;
}): ReactNode {
  const strengthLoad = LOAD_PER_WORKING_SET * workingSetCount;
  const totalLoad = training.load + strengthLoad;
  return (
    <Section title="What moved it">
      <Text>
        {totalLoad === 0
          ? 'You have not trained today.'
          : `Today's load of ${formatNumber(totalLoad)} came mainly from ${training.load >= strengthLoad ? 'riding' : 'strength work'}.`}{' '}
        Strain climbs quickly at first: a load of 50 gives 39, and 200 gives 86.
      </Text>
      <Stack gap="none">
        <ListRow title="Rides" subtitle="Their training load" value={formatNumber(training.load)} />
        <ListRow
          title="Strength"
          subtitle={`${formatCount(workingSetCount, 'working set')}, ${LOAD_PER_WORKING_SET} each`}
          value={formatNumber(strengthLoad)}
        />
      </Stack>
    </Section>
  );
}
