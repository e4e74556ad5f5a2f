import { hasLoggedSet, toLoggedEntry, type WorkoutDraft } from '@cycling/core/strength/draft';
import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { type ReactNode, useMemo, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { changeDraftEntries, logSet } from '../../use-cases/strength/liveWorkout';
import { loadBodyWeightKg } from '../../use-cases/strength/progress';
import { EntryList } from './EntryList';
import { FinishSheet } from './FinishSheet';
import { RemovalRow } from './RemovalRow';
import { RestTimer } from './RestTimer';
import { useElapsedSec } from './useElapsedSec';
import { WorkoutStats } from './WorkoutStats';

function LiveStats({ draft }: { readonly draft: WorkoutDraft }): ReactNode {
  const { data: bodyWeightKg } = useRiderQuery(loadBodyWeightKg, [draft.localDate]);
  return (
    <WorkoutStats
      durationSec={useElapsedSec(draft.atMs + draft.idleDurationMs)}
      entries={draft.entries.map(toLoggedEntry)}
      bodyWeightKg={bodyWeightKg}
    />
  );
}

export function LiveLog({
  draft,
  hasSaveFailed,
}: {
  readonly draft: WorkoutDraft;
  readonly hasSaveFailed: boolean;
}): ReactNode {
  const session = useSession();
  const { goBack } = useNavigation();
  const [isFinishing, setIsFinishing] = useState(false);
  const entryHandlers = useMemo(
    () => ({
      onChange: changeDraftEntries.bind(null, session),
      onCompleteSet: logSet.bind(null, session),
    }),
    [session],
  );
  const finishButton = (
    <Stack style={{ marginRight: SPACE.md }}>
      <Button
        size="small"
        label="Finish"
        isDisabled={!hasLoggedSet(draft)}
        onPress={() => setIsFinishing(true)}
      />
    </Stack>
  );
  const footer = (hasSaveFailed || draft.rest) && (
    <>
      {hasSaveFailed && (
        <Banner
          tone="danger"
          message="Your latest sets could not be saved. Keep the app open and free some storage."
          action={{ label: 'Try again', onPress: () => session.strengthLog.setDraft(draft) }}
        />
      )}
      {draft.rest && <RestTimer rest={draft.rest} />}
    </>
  );
  return (
    <Screen title={draft.title} actions={finishButton} footer={footer}>
      <LiveStats draft={draft} />
      {draft.entries.length === 0 && (
        <EmptyState
          icon={Dumbbell}
          title="What are you lifting?"
          message="Add your exercises. Their sets are filled in from last time."
        />
      )}
      <EntryList workout={draft} entries={draft.entries} {...entryHandlers} />
      <Stack gap="sm">
        {draft.entries.length > 0 && (
          <Text variant="caption" color="muted">
            Tap a set's number to make it a warm-up, rate its effort or remove it.
          </Text>
        )}
        <RemovalRow
          label="Discard workout"
          warning="Nothing of this workout will be kept."
          onRemove={() => session.strengthLog.closeDraft().then(goBack)}
        />
      </Stack>
      {isFinishing && <FinishSheet draft={draft} onClose={() => setIsFinishing(false)} />}
    </Screen>
  );
}
