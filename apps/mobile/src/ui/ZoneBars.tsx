import { sumValues } from '@cycling/core/collections';
import type { ZoneKind } from '@cycling/core/rider/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDuration, formatNumber, formatPercent } from './format/numbers';
import { Row } from './layout';
import { ProgressBar } from './ProgressBar';
import { Table } from './Table';
import { Text } from './Text';
import { RADIUS } from './theme';
import { formatZone, ZONE_STYLES } from './zones';

/** The zone's number on its colour, then its name. */
export function ZoneLabel({
  kind,
  zoneIndex,
}: {
  readonly kind: ZoneKind;
  readonly zoneIndex: number;
}): ReactNode {
  const { name, color } = ZONE_STYLES[kind][zoneIndex]!;
  return (
    <Row gap="sm">
      <View
        style={{ minWidth: 28, paddingVertical: 2, borderRadius: RADIUS, backgroundColor: color }}
      >
        <Text variant="label" color="onAccent" align="center">
          {formatZone(zoneIndex)}
        </Text>
      </View>
      <Text variant="caption" numberOfLines={1}>
        {name}
      </Text>
    </Row>
  );
}

/** Hours once the total passes a day, since a season's h:mm:ss does not fit the column. */
function formatZoneTime(zoneSec: number, totalSec: number): string {
  const hours = zoneSec / 3600;
  return totalSec > 86_400
    ? `${formatNumber(hours, hours < 100 ? 1 : 0)} h`
    : formatDuration(zoneSec);
}

/** The time in each zone and its share of the total. */
export function ZoneBars({
  kind,
  secondsPerZone,
}: {
  readonly kind: ZoneKind;
  readonly secondsPerZone: readonly number[];
}): ReactNode {
  const totalSec = sumValues(secondsPerZone) || 1;
  return (
    <Table
      label={kind === 'power' ? 'Time in power zones' : 'Time in heart rate zones'}
      rows={secondsPerZone}
      columns={[
        {
          title: 'Zone',
          flex: 3.3,
          renderCell: (_, zoneIndex) => <ZoneLabel kind={kind} zoneIndex={zoneIndex} />,
        },
        {
          title: 'Share',
          flex: 4.4,
          align: 'left',
          renderCell: (seconds, zoneIndex) => (
            <Row gap="xs">
              <View style={{ flex: 1 }}>
                <ProgressBar
                  label={formatZone(zoneIndex)}
                  fraction={seconds / totalSec}
                  color={ZONE_STYLES[kind][zoneIndex]!.color}
                  height={14}
                />
              </View>
              <Text variant="label" align="right" style={{ minWidth: 34 }}>
                {formatPercent(seconds / totalSec)}
              </Text>
            </Row>
          ),
        },
        { title: 'Time', flex: 2.3, renderCell: (seconds) => formatZoneTime(seconds, totalSec) },
      ]}
    />
  );
}
