import { type DraftSet, isSetLogged, toStrengthSet } from '@cycling/core/strength/draft';
import type { Exercise } from '@cycling/core/strength/exercise';
import { getAmountField, type StrengthSet } from '@cycling/core/strength/workout';
import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, type TextInput, View, type ViewStyle } from 'react-native';
import { useUnits } from '../../context/useRider';
import { MISSING_VALUE } from '../../ui/format/numbers';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, RADIUS, SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { AMOUNT_SCHEMAS, createSetWeightSchema } from './fieldSchemas';
import { formatSet, WEIGHT_DIGITS, WEIGHT_SIGNS } from './labels';
import { SET_INPUT_WIDTH, SetInput } from './SetInput';
import { SetOptionsSheet } from './SetOptionsSheet';
import { useSetCell } from './useSetCell';

const ROW_STYLE: ViewStyle = {
  gap: 6,
  paddingVertical: 3,
  paddingHorizontal: SPACE.xs,
  marginHorizontal: -SPACE.xs,
  borderRadius: RADIUS,
};
const BUTTON_STYLE: ViewStyle = { alignItems: 'center', borderRadius: RADIUS };

export function SetHeader({
  exercise: { kind },
  isLive,
}: {
  readonly exercise: Exercise;
  readonly isLive: boolean;
}): ReactNode {
  const { weight } = useUnits();
  const columns = [
    { title: 'Set', width: MIN_TARGET_SIZE },
    { title: 'Last time', flex: 1 },
    { title: WEIGHT_SIGNS[kind] + weight.unit, width: SET_INPUT_WIDTH },
    { title: kind === 'timed' ? 'Seconds' : 'Reps', width: SET_INPUT_WIDTH },
  ];
  return (
    <Row aria-hidden style={ROW_STYLE}>
      {columns.map(({ title, ...style }) => (
        <Text key={title} variant="label" color="muted" align="center" style={style}>
          {title}
        </Text>
      ))}
      {isLive && <View style={{ width: MIN_TARGET_SIZE }} />}
    </Row>
  );
}

interface SetRowProps {
  readonly exercise: Exercise;
  readonly set: DraftSet;
  readonly setNumber: number;
  readonly previousSet: StrengthSet | undefined;
  readonly isRecord: boolean;
  readonly onChange: (changes: Partial<DraftSet>) => void;
  readonly onRemove: () => void;
  /** Absent for a finished workout, whose rows have no checkbox. */
  readonly onComplete?: () => void;
}

export function SetRow({
  exercise,
  set,
  setNumber,
  previousSet,
  isRecord,
  onChange,
  onRemove,
  onComplete,
}: SetRowProps): ReactNode {
  const colors = useColors();
  const { weight } = useUnits();
  const [hasOptionsOpen, setHasOptionsOpen] = useState(false);
  const [wasRejected, setWasRejected] = useState(false);
  const weightInput = useRef<TextInput>(null);
  const amountInput = useRef<TextInput>(null);
  const amountField = getAmountField(exercise);
  const weightCell = useSetCell(
    set.weightKg,
    createSetWeightSchema(weight, exercise.kind === 'weighted'),
    (weightKg) =>
      weightKg > 0 || exercise.kind === 'weighted'
        ? weight.getQuantity(weightKg, WEIGHT_DIGITS).value
        : '',
    (weightKg) => onChange({ weightKg }),
  );
  const amountCell = useSetCell(
    set[amountField],
    AMOUNT_SCHEMAS[amountField],
    (amount) => String(amount || ''),
    (amount) => onChange({ [amountField]: amount }),
  );
  const [weightError, amountError] = [weightCell, amountCell].map(({ text, errorMessage }) =>
    wasRejected || text ? errorMessage : undefined,
  );
  const name = `${set.isWarmUp ? 'Warm-up' : 'Set'} ${setNumber}`;
  const isLogged = onComplete !== undefined && isSetLogged(set);

  function toggleCompletion(): void {
    if (isLogged) return onChange({ isCompleted: false });
    const isValid = toStrengthSet(set) !== null;
    setWasRejected(!isValid);
    if (!isValid) return (set.weightKg === null ? weightInput : amountInput).current?.focus();
    Keyboard.dismiss();
    onComplete?.();
  }

  return (
    <View style={{ marginBottom: 2 }}>
      <Row style={[ROW_STYLE, isLogged && { backgroundColor: colors.positivePanel }]}>
        <Touchable
          aria-label={`${name} options`}
          onPress={() => setHasOptionsOpen(true)}
          style={[BUTTON_STYLE, !isLogged && { backgroundColor: colors.panel }]}
        >
          <Text variant="numeralSmall" color={set.isWarmUp ? 'warning' : 'text'}>
            {set.isWarmUp ? 'W' : setNumber}
          </Text>
          {set.rpe !== null && (
            <Text variant="label" color="muted" style={{ marginTop: -4 }}>
              @{set.rpe}
            </Text>
          )}
        </Touchable>
        <Text variant="caption" color="muted" align="center" style={{ flex: 1 }}>
          {previousSet ? formatSet(exercise.kind, previousSet, weight) : MISSING_VALUE}
        </Text>
        <SetInput
          ref={weightInput}
          label={`${name} weight`}
          inputMode="decimal"
          cell={weightCell}
          isLogged={isLogged}
          isInvalid={!!weightError}
          onSubmitEditing={() => amountInput.current?.focus()}
        />
        <SetInput
          ref={amountInput}
          label={`${name} ${amountField === 'repCount' ? 'reps' : 'seconds'}`}
          inputMode="numeric"
          cell={amountCell}
          isLogged={isLogged}
          isInvalid={!!amountError}
        />
        {onComplete && (
          <Touchable
            role="checkbox"
            aria-checked={isLogged}
            aria-label={`${name} done`}
            onPress={toggleCompletion}
            style={[BUTTON_STYLE, { backgroundColor: isLogged ? colors.positive : colors.pressed }]}
          >
            <Icon icon={isRecord ? Trophy : Check} color={isLogged ? 'background' : 'muted'} />
          </Touchable>
        )}
      </Row>
      {!!(weightError ?? amountError) && (
        <Text role="alert" variant="caption" color="danger" align="right">
          {weightError ?? amountError}
        </Text>
      )}
      {hasOptionsOpen && (
        <SetOptionsSheet
          title={name}
          set={set}
          onChange={onChange}
          onRemove={onRemove}
          onClose={() => setHasOptionsOpen(false)}
        />
      )}
    </View>
  );
}
