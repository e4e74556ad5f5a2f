import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import { useToday, useUnits } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { Term } from '../../ui/Explained';
import { formatRelativeDate } from '../../ui/format/dates';
import { formatSigned } from '../../ui/format/numbers';
import { Row } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { type ChartRange, RangeChoice } from '../../ui/RangeChoice';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import {
  loadWeightSummary,
  loadWeightTrend,
  type WeightSummary,
} from '../../use-cases/weight/weightTrend';
import { GoalCard } from './GoalCard';
import { WeightChart } from './WeightChart';

const TREND_TERM: Term = {
  name: 'Weight trend',
  explanation:
    'A running average that smooths out daily swings in water and food; it trails your scale by about ten days.',
};

const RATE_TERM: Term = {
  name: 'Weekly rate',
  explanation:
    'How fast your trend has moved over the last four weeks; it needs three weigh-ins spread over at least a week.',
};

function WeightFigures({
  summary: { trendKg, latestEntry, rate },
}: {
  readonly summary: WeightSummary;
}): ReactNode {
  const { weight } = useUnits();
  const today = useToday();
  return (
    <Row gap="sm" align="flex-start" justify="space-between" wrap>
      <Stat size="large" label="Trend" term={TREND_TERM} {...weight.getQuantity(trendKg)} />
      <Stat
        label="Latest"
        {...weight.getQuantity(latestEntry.weightKg)}
        caption={formatRelativeDate(latestEntry.localDate, today)}
      />
      <Stat
        label="Per week"
        term={RATE_TERM}
        value={formatSigned(rate && weight.fromSi(rate.kgPerWeek), 2)}
        unit={weight.unit}
        caption={rate ? `${formatSigned(100 * rate.fractionPerWeek, 1)}%` : 'Needs a week'}
      />
    </Row>
  );
}

export function WeightSection({ onOpenLog }: { readonly onOpenLog: () => void }): ReactNode {
  const [dayCount, setDayCount] = useState<ChartRange>(90);
  const summaryQuery = useRiderQuery(loadWeightSummary, []);
  const trendQuery = useRiderQuery(loadWeightTrend, [dayCount], { keepsPreviousData: true });
  return (
    <Section
      title="Weight"
      action={<Button variant="quiet" label="Entries and import" onPress={onOpenLog} />}
    >
      <QueryView query={summaryQuery} skeletonHeight={420}>
        {(summary) =>
          summary ? (
            <>
              <WeightFigures summary={summary} />
              <RangeChoice ranges={[30, 90, 365, 'all']} value={dayCount} onChange={setDayCount} />
              <QueryView query={trendQuery} skeletonHeight={223}>
                {(trend) =>
                  trend.length > 0 ? (
                    <WeightChart trend={trend} goalKg={summary.goal?.targetKg} />
                  ) : (
                    <Banner message="No weights in this range. Add one, or choose a longer range." />
                  )
                }
              </QueryView>
              <GoalCard summary={summary} />
            </>
          ) : (
            <EmptyState
              icon={Scale}
              title="Add your first weight"
              message="Weigh in a few mornings a week to see your trend, or import a file from your scale."
            />
          )
        }
      </QueryView>
    </Section>
  );
}
