import type { ZoneKind } from '@cycling/core/rider/zones';
import type { DateRange } from '@cycling/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Choice } from '../../ui/Choice';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ZoneBars } from '../../ui/ZoneBars';
import { ZONE_KIND_OPTIONS } from '../../ui/zoneKinds';
import { loadZoneTotals } from '../../use-cases/load/trends';

const EMPTY_MESSAGES: Record<ZoneKind, string> = {
  power: 'Power zones need an FTP, and a ride in this period with a power meter or smart trainer.',
  hr: 'Heart rate zones need a ride in this period with a heart rate sensor.',
};

export function ZoneTimeSection({ range }: { readonly range: DateRange }): ReactNode {
  const query = useRiderQuery(loadZoneTotals, [range], { keepsPreviousData: true });
  const [selectedKind, setSelectedKind] = useState<ZoneKind | null>(null);
  const kind = selectedKind ?? (query.data?.power.some(Boolean) === false ? 'hr' : 'power');
  return (
    <Section title="Time in zones">
      <Choice
        label="Kind of zones"
        options={ZONE_KIND_OPTIONS}
        value={kind}
        onChange={setSelectedKind}
      />
      <QueryView query={query} skeletonHeight={290}>
        {(zoneSeconds) =>
          zoneSeconds[kind].some(Boolean) ? (
            <ZoneBars kind={kind} secondsPerZone={zoneSeconds[kind]} />
          ) : (
            <Text color="muted">{EMPTY_MESSAGES[kind]}</Text>
          )
        }
      </QueryView>
    </Section>
  );
}
