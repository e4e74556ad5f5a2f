import type { CheckIn } from '@cycling/core/medication/symptoms';
import { addDays, type LocalDate } from '@cycling/core/time/localDate';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { PagedRows } from '../../context/PagedRows';
import { useToday } from '../../context/useRider';
import { useRiderMutation } from '../../context/useRiderMutation';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Button } from '../../ui/Button';
import { formatRelativeDate } from '../../ui/format/dates';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { DateMarker } from '../../ui/RoadMarker';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { loadCheckIns, saveCheckIn } from '../../use-cases/medication/checkIns';
import { CheckInSheet, createEmptyCheckIn } from './CheckInSheet';
import { describeCheckIn } from './labels';

function CheckInRow({ checkIn }: { readonly checkIn: CheckIn }): ReactNode {
  const today = useToday();
  const [isEditing, setIsEditing] = useState(false);
  const { localDate, note } = checkIn;
  return (
    <>
      <ListRow
        leading={<DateMarker localDate={localDate} />}
        title={describeCheckIn(checkIn)}
        subtitle={note || formatRelativeDate(localDate, today)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <CheckInSheet localDate={localDate} checkIn={checkIn} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

export function CheckInSection(): ReactNode {
  const { navigate } = useNavigation();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const [newDate, setNewDate] = useState<LocalDate | null>(null);
  const query = useRiderQuery(loadCheckIns, [3]);
  const quickCheckIn = useRiderMutation(saveCheckIn);
  const findCheckIn = (date: LocalDate): CheckIn | undefined =>
    query.data?.find(({ localDate }) => localDate === date);
  const todayCheckIn = findCheckIn(today);
  return (
    <Section
      title="Daily check-in"
      gap="xs"
      action={<Button variant="quiet" label="Patterns" onPress={() => navigate('SideEffects')} />}
    >
      <QueryView query={query} skeletonHeight={60}>
        {() => (
          <>
            {todayCheckIn ? (
              <CheckInRow checkIn={todayCheckIn} />
            ) : (
              <Row>
                <Button
                  fill
                  variant="secondary"
                  size="small"
                  label="No symptoms"
                  isBusy={quickCheckIn.isPending}
                  onPress={() => quickCheckIn.run(createEmptyCheckIn(today))}
                />
                <Button
                  fill
                  variant="secondary"
                  size="small"
                  label="Log symptoms"
                  onPress={() => setNewDate(today)}
                />
              </Row>
            )}
            {!findCheckIn(yesterday) && (
              <Button variant="quiet" label="Add yesterday" onPress={() => setNewDate(yesterday)} />
            )}
          </>
        )}
      </QueryView>
      {newDate && <CheckInSheet localDate={newDate} onClose={() => setNewDate(null)} />}
    </Section>
  );
}

export function CheckInLog(): ReactNode {
  return (
    <Section title="Check-ins" gap="none">
      <PagedRows
        load={loadCheckIns}
        args={[]}
        initialRowCount={7}
        emptyState={<Text color="muted">Check in on the Body tab each day, on good days too.</Text>}
        renderRow={(checkIn) => <CheckInRow key={checkIn.localDate} checkIn={checkIn} />}
      />
    </Section>
  );
}
