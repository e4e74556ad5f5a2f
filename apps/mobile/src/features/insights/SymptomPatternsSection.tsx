import { SYMPTOM_NAMES } from '@cycling/core/medication/symptoms';
import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { formatCount } from '../../ui/format/numbers';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { loadSymptomPatterns } from '../../use-cases/insights/doseWeek';
import { CycleStrip } from './CycleStrip';
import { DosePatternsView, PATTERN_TERM, SEVERITY_STYLE } from './DosePatternsView';

export function SymptomPatternsSection(): ReactNode {
  return (
    <Section title="By day after a dose" term={PATTERN_TERM}>
      <QueryView query={useRiderQuery(loadSymptomPatterns, [])}>
        {(dosePatterns) => {
          const allPatterns = dosePatterns?.patterns ?? [];
          const patterns = allPatterns
            .filter(({ mean }) => mean)
            .sort((first, second) => second.mean! - first.mean!);
          return (
            <DosePatternsView dosePatterns={dosePatterns}>
              {patterns.length === 0 && (
                <Text>{`No symptoms in ${formatCount(allPatterns[0]?.sampleCount ?? 0, 'check-in')}.`}</Text>
              )}
              {patterns.map((pattern) => (
                <CycleStrip
                  key={pattern.key}
                  pattern={pattern}
                  stripStyle={{ ...SEVERITY_STYLE, name: SYMPTOM_NAMES[pattern.key] }}
                />
              ))}
            </DosePatternsView>
          );
        }}
      </QueryView>
    </Section>
  );
}
