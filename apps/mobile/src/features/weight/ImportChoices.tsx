import type { WeightUnit } from '@cycling/core/units';
import type { WeightCsvChoices, WeightCsvResult } from '@cycling/formats/weight/weightCsv';
import { type ReactNode, useState } from 'react';
import { Choice, type ChoiceOption } from '../../ui/Choice';
import { formatDate } from '../../ui/format/dates';
import { FieldFrame } from '../../ui/forms/Field';
import { ListRow } from '../../ui/ListRow';
import type { WeightFile } from '../../use-cases/weight/weightFiles';

interface ImportChoicesProps {
  readonly file: WeightFile;
  readonly choices: WeightCsvChoices;
  /** Null when the chosen columns cannot be read. */
  readonly result: WeightCsvResult | null;
  readonly onChange: (changes: WeightCsvChoices) => void;
}

const COLUMN_LABELS = { date: 'Date column', weight: 'Weight column' };
const UNIT_OPTIONS: ChoiceOption<WeightUnit>[] = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
];

function ColumnChoices({ file, choices, result, onChange }: ImportChoicesProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(result?.openQuestion === 'columns');
  const columns = choices.columns ?? file.detectedColumns;
  if (!isExpanded) {
    return (
      <ListRow
        title="Columns"
        subtitle={`“${file.headers[columns.date]}” and “${file.headers[columns.weight]}”`}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  const options = file.headers
    .map((label, value) => ({ label, value }))
    .filter(({ label }) => label);
  return (['date', 'weight'] as const).map((role) => (
    <FieldFrame key={role} label={COLUMN_LABELS[role]}>
      <Choice
        layout="chips"
        label={COLUMN_LABELS[role]}
        options={options}
        value={columns[role]}
        onChange={(index) =>
          onChange({ columns: { ...columns, [role]: index }, weightUnit: undefined })
        }
      />
    </FieldFrame>
  ));
}

export function ImportChoices(props: ImportChoicesProps): ReactNode {
  const { choices, result, onChange } = props;
  const { unitQuestion, dateQuestion } = result ?? {};
  return (
    <>
      <ColumnChoices {...props} />
      {unitQuestion && (
        <FieldFrame label={`Which unit is ${unitQuestion.exampleText} in?`}>
          <Choice
            label="Unit"
            options={UNIT_OPTIONS}
            value={unitQuestion.answer}
            onChange={(weightUnit) => onChange({ weightUnit })}
          />
        </FieldFrame>
      )}
      {dateQuestion && (
        <FieldFrame label={`Which date is ${dateQuestion.exampleText}?`}>
          <Choice
            label="Date order"
            options={(['dayFirst', 'monthFirst'] as const).map((value) => ({
              value,
              label: formatDate(dateQuestion.exampleDates[value]),
            }))}
            value={choices.dateOrder ?? null}
            onChange={(dateOrder) => onChange({ dateOrder })}
          />
        </FieldFrame>
      )}
    </>
  );
}
