import type { Exercise } from '@cycling/core/strength/exercise';
import type { PersonalRecord } from '@cycling/core/strength/metrics';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useUnits } from '../../context/useRider';
import { Banner } from '../../ui/Banner';
import { formatQuantity } from '../../ui/format/numbers';
import { formatSet, getScoreName, getScoreQuantity } from './labels';

export function RecordBanner({
  exercise: { kind },
  record,
}: {
  readonly exercise: Exercise;
  readonly record: PersonalRecord;
}): ReactNode {
  const { weight } = useUnits();
  const [scoreText, previousText] = [record.score, record.previousScore].map((score) =>
    formatQuantity(getScoreQuantity(kind, score, weight)),
  );
  const gainText = scoreText === previousText ? '' : `, up from ${previousText}`;
  return (
    <Banner
      tone="positive"
      icon={Trophy}
      title={`New personal record: ${formatSet(kind, record.set, weight)}`}
      message={`${getScoreName(kind)} ${scoreText}${gainText}.`}
    />
  );
}
