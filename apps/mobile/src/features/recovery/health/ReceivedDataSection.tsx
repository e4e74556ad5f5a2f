import type { HealthSampleType } from '@cycling/core/recovery/healthSample';
import type { ReactNode } from 'react';
import { useToday } from '../../../context/useRider';
import { useRiderQuery } from '../../../context/useRiderQuery';
import { formatRelativeDate } from '../../../ui/format/dates';
import { QueryView } from '../../../ui/QueryView';
import { Section } from '../../../ui/Section';
import { Table } from '../../../ui/Table';
import { Text } from '../../../ui/Text';
import { loadLatestSampleDates } from '../../../use-cases/health/healthConnection';

const TYPES_BY_LABEL: Record<string, readonly HealthSampleType[]> = {
  Sleep: ['sleep'],
  HRV: ['hrvSdnn', 'hrvRmssd'],
  'Resting heart rate': ['restingHr'],
  'Heart rate': ['heartRate'],
  'Breathing rate': ['respiratoryRate'],
  'Blood oxygen': ['oxygenSaturation'],
  'Wrist temperature': ['wristTemperature', 'wristTemperatureDelta'],
  Weight: ['weight'],
  Meals: ['dietaryEnergy', 'dietaryProtein'],
  Workouts: ['workout'],
};

export function ReceivedDataSection(): ReactNode {
  const today = useToday();
  return (
    <Section title="Received">
      <QueryView query={useRiderQuery(loadLatestSampleDates, [])} skeletonHeight={380}>
        {(datesByType) => (
          <Table
            label="Latest health data"
            rows={Object.entries(TYPES_BY_LABEL)}
            columns={[
              { title: 'Data', renderCell: ([label]) => <Text>{label}</Text> },
              {
                title: 'Latest',
                renderCell([, types]) {
                  const latestDate = types
                    .flatMap((type) => datesByType[type] ?? [])
                    .sort()
                    .at(-1);
                  return latestDate ? (
                    formatRelativeDate(latestDate, today)
                  ) : (
                    <Text color="muted">None</Text>
                  );
                },
              },
            ]}
          />
        )}
      </QueryView>
    </Section>
  );
}
