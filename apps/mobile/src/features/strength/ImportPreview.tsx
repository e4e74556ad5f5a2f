import { calculateTotals } from '@cycling/core/strength/metrics';
import type { ReactNode } from 'react';
import { useUnits } from '../../context/useRider';
import { Banner } from '../../ui/Banner';
import { ExpandableList } from '../../ui/ExpandableList';
import { formatDate } from '../../ui/format/dates';
import { formatCount, formatNumber } from '../../ui/format/numbers';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { DateMarker } from '../../ui/RoadMarker';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import type { StrengthImportPreview } from '../../use-cases/strength/csvTransfer';
import { formatSet } from './labels';

const PREVIEW_WORKOUT_COUNT = 5;

export function ImportPreview({
  newWorkouts,
  duplicateCount,
  skippedRows,
}: StrengthImportPreview): ReactNode {
  const { weight } = useUnits();
  const newEntries = newWorkouts.flatMap(({ entries }) => entries);
  return (
    <>
      {duplicateCount > 0 && (
        <Banner
          title={newWorkouts.length === 0 ? 'Nothing new' : undefined}
          message={`${formatCount(duplicateCount, 'workout is', 'workouts are')} already in your log.`}
        />
      )}
      {newWorkouts.length > 0 && (
        <>
          <Row wrap gap="xl">
            <Stat label="New workouts" value={formatNumber(newWorkouts.length)} />
            <Stat
              label="Sets"
              value={formatNumber(newEntries.flatMap(({ sets }) => sets).length)}
            />
            <Stat
              label="Weight lifted"
              {...weight.getQuantity(calculateTotals(newEntries, 0).volumeKg, 0)}
            />
          </Row>
          <Section title="Latest workouts" gap="none">
            {newWorkouts
              .slice(0, PREVIEW_WORKOUT_COUNT)
              .map(({ title, localDate, entries: [entry] }, index) => (
                <ListRow
                  key={index}
                  leading={<DateMarker localDate={localDate} />}
                  title={title}
                  subtitle={
                    entry &&
                    `${formatDate(localDate)}\n${entry.exercise.name}, ${formatSet(entry.exercise.kind, entry.sets.at(-1)!, weight)}`
                  }
                />
              ))}
          </Section>
        </>
      )}
      {skippedRows.length > 0 && (
        <Section title={`${formatCount(skippedRows.length, 'row')} left out`} gap="xs">
          <ExpandableList initialCount={10}>
            {skippedRows.map(({ rowNumber, cause }) => (
              <Text key={rowNumber} variant="caption">{`Row ${rowNumber}: ${cause}`}</Text>
            ))}
          </ExpandableList>
        </Section>
      )}
    </>
  );
}
