import { type CyclePattern, MIN_CYCLE_COUNT } from '@cycling/core/insights/cyclePatterns';
import { findBestDayOffsets, MIN_RIDES_PER_DAY } from '@cycling/core/insights/hardEfforts';
import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { formatCount } from '../../ui/format/numbers';
import { TERMS } from '../../ui/glossary';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { type DoseWeekMetric, loadDoseWeek } from '../../use-cases/insights/doseWeek';
import { loadVisibleMedications } from '../../use-cases/medication/visibility';
import { CycleStrip, formatCycleDay, type StripStyle } from './CycleStrip';
import { DosePatternsView, PATTERN_TERM, SEVERITY_STYLE } from './DosePatternsView';

const VITALS_PROMPT = 'Connect health data, or take morning readings with a chest strap.';

const STRIP_STYLES: Record<DoseWeekMetric, StripStyle> = {
  symptoms: { ...SEVERITY_STYLE, name: 'Worst symptom' },
  hrvMs: {
    name: 'HRV',
    emptyMessage: VITALS_PROMPT,
    unit: 'ms',
    fractionDigits: 0,
    color: 'green',
    sampleNoun: 'day',
    term: TERMS.hrv,
  },
  restingHr: {
    name: 'Resting heart rate',
    emptyMessage: VITALS_PROMPT,
    unit: 'bpm',
    fractionDigits: 1,
    color: 'red',
    sampleNoun: 'day',
    term: TERMS.restingHr,
  },
  wattsPerBeat: {
    name: 'Watts per heartbeat',
    unit: 'W/bpm',
    emptyMessage: 'Needs easier rides with both power and heart rate.',
    fractionDigits: 2,
    color: 'blue',
    sampleNoun: 'ride day',
    term: {
      name: 'Watts per heartbeat',
      explanation:
        'Normalized power divided by average heart rate on your easier rides of 30 minutes or more, adjusted for how hard each was; higher means more power for the same effort.',
    },
  },
  hardRides: {
    name: 'Hard rides',
    unit: '% of usual',
    emptyMessage: 'Needs hard rides with a power meter.',
    fractionDigits: 0,
    color: 'violet',
    sampleNoun: 'ride day',
    term: {
      name: 'Hard rides',
      explanation:
        'The best 20 minutes of each ride that held about 90% of your FTP or more, as a percentage of your hard rides in the three weeks either side of it. The kind of session you plan for a day affects it too.',
    },
  },
};

function describeHardRides({ days, effect }: CyclePattern<DoseWeekMetric>): string {
  const bestDayOffsets = findBestDayOffsets(days);
  if (!bestDayOffsets)
    return `Too few to compare: needs ${MIN_RIDES_PER_DAY} hard rides on each of two days.`;
  if (bestDayOffsets.length === 0)
    return 'Your hard rides have gone about equally well on your usual days.';
  const bestDays = bestDayOffsets
    .map(
      (dayOffset) =>
        `${formatCycleDay(dayOffset)} (${formatCount(days[dayOffset]!.sampleCount, 'ride')})`,
    )
    .join(' and ');
  const isClear =
    effect !== null && effect.mean > effect.otherMean && bestDayOffsets.includes(effect.dayOffset);
  return `They have gone best on ${bestDays}${isClear ? '.' : ', but that could be chance.'}`;
}

function createHeadline(patterns: readonly CyclePattern<DoseWeekMetric>[]): string {
  const dayOffsets = [...new Set(patterns.flatMap(({ effect }) => effect?.dayOffset ?? []))].sort(
    (first, second) => first - second,
  );
  if (dayOffsets.length > 2) return 'Several days stand out';
  if (dayOffsets.length > 0)
    return `${dayOffsets.map(formatCycleDay).join(' and ').replace(/^d/, 'D')} ${dayOffsets.length === 1 ? 'stands' : 'stand'} out`;
  return patterns.some(({ cycleCount }) => cycleCount >= MIN_CYCLE_COUNT)
    ? 'No day stands out'
    : 'Not enough data yet';
}

/** Renders nothing for a rider without medication. */
export function DoseWeekSection(): ReactNode {
  const { data: medications } = useRiderQuery(loadVisibleMedications, []);
  const query = useRiderQuery(loadDoseWeek, []);
  if (!medications?.length) return null;
  const patterns = query.data?.patterns ?? [];
  return (
    <Section title="Your dose week" term={PATTERN_TERM}>
      <QueryView query={query} skeletonHeight={400}>
        {(dosePatterns) => (
          <DosePatternsView dosePatterns={dosePatterns}>
            <Text variant="numeral">{createHeadline(patterns)}</Text>
            {patterns.map((pattern) => (
              <CycleStrip
                key={pattern.key}
                pattern={pattern}
                stripStyle={STRIP_STYLES[pattern.key]}
                finding={pattern.key === 'hardRides' ? describeHardRides(pattern) : undefined}
              />
            ))}
          </DosePatternsView>
        )}
      </QueryView>
      <Text variant="caption" color="muted">
        Your dose changes are also marked on the readiness, HRV and resting heart rate charts, which
        open from Today.
      </Text>
    </Section>
  );
}
