import { sumValues } from '@cycling/core/collections';
import type { ZoneKind } from '@cycling/core/rider/zones';
import { type ReactNode, useState } from 'react';
import { PaidGate } from '../../context/paidFeature';
import { useRiderQuery } from '../../context/useRiderQuery';
import type { RideSummary } from '../../storage/rides/schema';
import { Choice } from '../../ui/Choice';
import { formatPercent } from '../../ui/format/numbers';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Table, type TableColumn } from '../../ui/Table';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { ZoneBars, ZoneLabel } from '../../ui/ZoneBars';
import { ZONE_KIND_OPTIONS } from '../../ui/zoneKinds';
import { loadZoneComparisons } from '../../use-cases/rides/rideDetail';

interface ZoneComparisonProps {
  readonly rideId: string;
  readonly kind: ZoneKind;
  readonly secondsPerZone: readonly number[];
}

function createShareColumn(
  title: string,
  secondsPerZone: readonly number[],
  color: ColorName,
): TableColumn<number> {
  const totalSec = sumValues(secondsPerZone);
  return {
    title,
    renderCell: (_, zoneIndex) => (
      <Text variant="numeralSmall" color={color}>
        {formatPercent(secondsPerZone[zoneIndex]! / totalSec)}
      </Text>
    ),
  };
}

function ZoneComparison({ rideId, kind, secondsPerZone }: ZoneComparisonProps): ReactNode {
  return (
    <QueryView query={useRiderQuery(loadZoneComparisons, [rideId])} skeletonHeight={290}>
      {(comparisons) => (
        <Table
          label="Zone shares of this ride and of the rides before it"
          rows={secondsPerZone}
          columns={[
            {
              title: 'Zone',
              flex: 2.4,
              renderCell: (_, zoneIndex) => <ZoneLabel kind={kind} zoneIndex={zoneIndex} />,
            },
            createShareColumn('Ride', secondsPerZone, 'text'),
            ...comparisons.map((period) =>
              createShareColumn(`${period.dayCount} days`, period[kind], 'muted'),
            ),
          ]}
        />
      )}
    </QueryView>
  );
}

export function RideZoneSections({ ride }: { readonly ride: RideSummary }): ReactNode {
  const [comparedKind, setComparedKind] = useState<ZoneKind>('power');
  const options = ZONE_KIND_OPTIONS.flatMap((option) => {
    const json = ride[`${option.value}ZoneSecondsJson`];
    return json ? [{ ...option, secondsPerZone: JSON.parse(json) as number[] }] : [];
  });
  const comparedOption = options.find(({ value }) => value === comparedKind) ?? options[0];
  if (!comparedOption) return null;
  return (
    <>
      {options.map(({ value, label, secondsPerZone }) => (
        <Section key={value} title={`${label} zones`}>
          <ZoneBars kind={value} secondsPerZone={secondsPerZone} />
        </Section>
      ))}
      <Section title="Against your recent rides">
        <PaidGate feature="zoneComparison">
          {options.length > 1 && (
            <Choice
              label="Zones to compare"
              options={options}
              value={comparedOption.value}
              onChange={setComparedKind}
            />
          )}
          <ZoneComparison
            rideId={ride.id}
            kind={comparedOption.value}
            secondsPerZone={comparedOption.secondsPerZone}
          />
        </PaidGate>
      </Section>
    </>
  );
}
