import type {
  StrengthCsvOptions,
  StrengthCsvQuestion,
} from '@cycling/formats/strength/readStrengthCsv';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { formatDate } from '../../ui/format/dates';
import { formatCount } from '../../ui/format/numbers';
import { FieldFrame } from '../../ui/forms/Field';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useShowToast } from '../../ui/Toast';
import {
  importStrengthWorkouts,
  previewStrengthImport,
  type StrengthFile,
} from '../../use-cases/strength/csvTransfer';
import { ImportPreview } from './ImportPreview';
import { createOptions } from './labels';

const UNIT_OPTIONS = createOptions({ kg: 'Kilograms', lb: 'Pounds' });
const DATE_ORDER_OPTIONS = createOptions({ dayFirst: 'Day first', monthFirst: 'Month first' });

interface ImportQuestionsProps {
  readonly question: StrengthCsvQuestion | undefined;
  readonly answers: StrengthCsvOptions;
  readonly onChange: (answers: StrengthCsvOptions) => void;
}

/** The open question, and the answered ones so that they can be changed. */
function ImportQuestions({ question, answers, onChange }: ImportQuestionsProps): ReactNode {
  const dateHint =
    question?.status === 'ambiguous'
      ? `“${question.exampleText}” could be ${formatDate(question.exampleDates.dayFirst)} (day first) or ${formatDate(question.exampleDates.monthFirst)}.`
      : undefined;
  return (
    <>
      {(answers.weightUnit || question?.status === 'needsWeightUnit') && (
        <FieldFrame
          label="Which unit are the weights in?"
          hint="The file does not say. Choose the unit that you used in the other app."
        >
          <Choice
            label="Weight unit"
            options={UNIT_OPTIONS}
            value={answers.weightUnit ?? null}
            onChange={(weightUnit) => onChange({ ...answers, weightUnit })}
          />
        </FieldFrame>
      )}
      {!!(answers.dateOrder ?? dateHint) && (
        <FieldFrame label="How are the dates written?" hint={dateHint}>
          <Choice
            label="Date order"
            options={DATE_ORDER_OPTIONS}
            value={answers.dateOrder ?? null}
            onChange={(dateOrder) => onChange({ ...answers, dateOrder })}
          />
        </FieldFrame>
      )}
    </>
  );
}

/** Mount it once per `file`. Leaving it cancels a running import. */
export function FileImport({
  file,
  onClose,
}: {
  readonly file: StrengthFile;
  readonly onClose: () => void;
}): ReactNode {
  const session = useSession();
  const { goBack } = useNavigation();
  const showToast = useShowToast();
  const [answers, setAnswers] = useState<StrengthCsvOptions>({});
  const [fraction, setFraction] = useState(0);
  const abortController = useRef<AbortController>(null);
  const {
    data: result,
    error,
    isPending,
  } = useQuery({
    queryKey: [useId(), answers],
    queryFn: () => previewStrengthImport(session, file.csvText, answers),
    gcTime: 0,
  });
  const newWorkouts = result?.status === 'parsed' ? result.newWorkouts : [];
  const submission = useMutation({
    mutationFn() {
      abortController.current = new AbortController();
      return importStrengthWorkouts(session, newWorkouts, {
        signal: abortController.current.signal,
        onProgress: setFraction,
      });
    },
  });
  useEffect(() => () => abortController.current?.abort(), []);

  function reportImport(workoutCount: number): void {
    showToast({ message: `Imported ${formatCount(workoutCount, 'workout')}.` });
    goBack();
  }

  const footer = submission.isPending ? (
    <>
      <ProgressBar label="Importing" fraction={fraction} />
      <Button variant="secondary" label="Cancel" onPress={() => abortController.current?.abort()} />
    </>
  ) : (
    <>
      <ErrorBanner error={submission.error} />
      <Button
        label={`Import ${formatCount(newWorkouts.length, 'workout')}`}
        onPress={() => submission.mutate(undefined, { onSuccess: reportImport })}
      />
    </>
  );
  return (
    <Screen title="Import preview" footer={newWorkouts.length > 0 && footer}>
      <ListRow
        title={file.name}
        trailing={<Button variant="quiet" label="Change file" onPress={onClose} />}
      />
      <ImportQuestions
        question={result?.status === 'parsed' ? undefined : result}
        answers={answers}
        onChange={setAnswers}
      />
      <ErrorBanner error={error} />
      {isPending && <Skeleton height={240} />}
      {result?.status === 'parsed' && <ImportPreview {...result} />}
    </Screen>
  );
}
