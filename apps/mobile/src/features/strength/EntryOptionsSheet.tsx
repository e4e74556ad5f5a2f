import type { DraftEntry } from '@cycling/core/strength/draft';
import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { Choice } from '../../ui/Choice';
import { formatDuration } from '../../ui/format/numbers';
import { FieldFrame } from '../../ui/forms/Field';
import { Input } from '../../ui/forms/Input';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { MAX_NOTE_LENGTH } from './fieldSchemas';
import { RemovalRow } from './RemovalRow';

const REST_OPTIONS = [0, 30, 45, 60, 90, 120, 150, 180, 240, 300].map((value) => ({
  value,
  label: value === 0 ? 'Off' : formatDuration(value),
}));

export interface EntryControls {
  readonly entry: DraftEntry;
  readonly onChange: (change: (entry: DraftEntry) => DraftEntry) => void;
  readonly onMoveUp: (() => void) | null;
  readonly onMoveDown: (() => void) | null;
  readonly onRemove: () => void;
}

export function EntryOptionsSheet({
  entry: { exercise, target, note, sets },
  onChange,
  onMoveUp,
  onMoveDown,
  onRemove,
  onClose,
}: EntryControls & { readonly onClose: () => void }): ReactNode {
  const { navigate } = useNavigation();
  const openExactAlarmSettings = useSession().services.reminderScheduler?.openExactAlarmSettings;
  const actions = [
    { title: 'Move up', icon: ArrowUp, run: onMoveUp },
    { title: 'Move down', icon: ArrowDown, run: onMoveDown },
    {
      title: 'Records and history',
      icon: Trophy,
      run: () => navigate('Exercise', { exerciseKey: exercise.key }),
    },
    { title: 'Allow on-time rest alerts', icon: AlarmClock, run: openExactAlarmSettings },
  ];
  return (
    <Sheet title={exercise.name} onClose={onClose}>
      <FieldFrame label="Rest timer">
        <Choice
          label="Rest timer"
          layout="chips"
          options={REST_OPTIONS}
          value={target.restSec}
          onChange={(restSec) =>
            onChange((entry) => ({ ...entry, target: { ...target, restSec } }))
          }
        />
      </FieldFrame>
      <FieldFrame label="Note">
        <Input
          label="Exercise note"
          placeholder="Seat height, grip, how it felt"
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={(text) => onChange((entry) => ({ ...entry, note: text }))}
        />
      </FieldFrame>
      <Stack gap="none">
        {actions.map(
          ({ run, ...rowProps }) =>
            run && (
              <ListRow
                key={rowProps.title}
                {...rowProps}
                onPress={() => {
                  onClose();
                  void run();
                }}
              />
            ),
        )}
        <RemovalRow
          label="Remove exercise"
          warning={
            sets.some(({ isCompleted }) => isCompleted)
              ? 'The sets that you logged for it in this workout go with it.'
              : null
          }
          onRemove={onRemove}
        />
      </Stack>
    </Sheet>
  );
}
