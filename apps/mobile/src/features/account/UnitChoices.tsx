import type { DistanceUnit, Units, WeightUnit } from '@cycling/core/units';
import type { ReactNode } from 'react';
import { Choice, type ChoiceOption } from '../../ui/Choice';
import { FieldFrame } from '../../ui/forms/Field';
import { Grid } from '../../ui/layout';

const DISTANCE_OPTIONS: ChoiceOption<DistanceUnit>[] = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'miles' },
];
const WEIGHT_OPTIONS: ChoiceOption<WeightUnit>[] = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
];

export function UnitChoices({
  units,
  onChange,
}: {
  readonly units: Units;
  readonly onChange: (changes: Partial<Units>) => void;
}): ReactNode {
  return (
    <Grid columnCount={2} gap="lg">
      <FieldFrame label="Distance unit">
        <Choice
          label="Distance unit"
          options={DISTANCE_OPTIONS}
          value={units.distanceUnit}
          onChange={(distanceUnit) => onChange({ distanceUnit })}
        />
      </FieldFrame>
      <FieldFrame label="Weight unit">
        <Choice
          label="Weight unit"
          options={WEIGHT_OPTIONS}
          value={units.weightUnit}
          onChange={(weightUnit) => onChange({ weightUnit })}
        />
      </FieldFrame>
    </Grid>
  );
}
