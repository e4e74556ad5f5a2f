import type { HrZoneMethod } from '@cycling/core/rider/thresholds';
import {
  getHrZoneRanges,
  getPowerZoneRanges,
  type HrZoneThresholds,
  type ZoneKind,
  type ZoneRange,
} from '@cycling/core/rider/zones';
import type { ReactNode } from 'react';
import { Choice, type ChoiceOption } from '../../ui/Choice';
import { Section } from '../../ui/Section';
import { Table } from '../../ui/Table';
import { Text } from '../../ui/Text';
import { ZoneLabel } from '../../ui/ZoneBars';

const METHOD_OPTIONS: (ChoiceOption<HrZoneMethod> & { description: string })[] = [
  {
    value: 'max',
    label: 'Max',
    description: 'Zones are shares of your max heart rate. The simplest method.',
  },
  {
    value: 'reserve',
    label: 'Reserve',
    description: 'Zones divide the range between your resting and max heart rate.',
  },
  {
    value: 'lthr',
    label: 'Threshold',
    description:
      'Zones are shares of your threshold heart rate, which is estimated until you enter it.',
  },
];

function formatRange({ min, max }: ZoneRange): string {
  if (max === null) return `${min}+`;
  return min === 0 ? `up to ${max}` : `${min}–${max}`;
}

function ZoneTable({
  kind,
  ranges,
}: {
  readonly kind: ZoneKind;
  readonly ranges: readonly ZoneRange[];
}): ReactNode {
  return (
    <Table
      label={kind === 'power' ? 'Watts per zone' : 'Beats per zone'}
      rows={ranges}
      columns={[
        {
          title: 'Zone',
          renderCell: (_, zoneIndex) => <ZoneLabel kind={kind} zoneIndex={zoneIndex} />,
        },
        { title: kind === 'power' ? 'Watts' : 'Beats per minute', renderCell: formatRange },
      ]}
    />
  );
}

interface HrZonesSectionProps {
  readonly method: HrZoneMethod;
  /** Null while the entered values are incomplete. */
  readonly thresholds: Omit<HrZoneThresholds, 'hrZoneMethod'> | null;
  readonly onMethodChange: (method: HrZoneMethod) => void;
}

export function HrZonesSection({
  method,
  thresholds,
  onMethodChange,
}: HrZonesSectionProps): ReactNode {
  return (
    <Section title="Heart rate zones">
      <Choice
        label="Zone method"
        options={METHOD_OPTIONS}
        value={method}
        onChange={onMethodChange}
      />
      <Text variant="caption" color="muted">
        {METHOD_OPTIONS.find(({ value }) => value === method)?.description}
      </Text>
      {thresholds && (
        <ZoneTable kind="hr" ranges={getHrZoneRanges({ ...thresholds, hrZoneMethod: method })} />
      )}
    </Section>
  );
}

export function PowerZonesSection({ ftpW }: { readonly ftpW: number | null }): ReactNode {
  return (
    <Section title="Power zones">
      {ftpW === null ? (
        <Text color="muted">
          Add an FTP to get power zones. Until then, power is shown without them.
        </Text>
      ) : (
        <ZoneTable kind="power" ranges={getPowerZoneRanges(ftpW)} />
      )}
    </Section>
  );
}
