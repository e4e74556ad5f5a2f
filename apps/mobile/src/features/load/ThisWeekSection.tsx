import { addDays, getWeekStart } from '@cycling/core/time/localDate';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import type { PeriodTotals } from '../../storage/rides/rideTotalsRepository';
import { formatDate } from '../../ui/format/dates';
import { formatNumber } from '../../ui/format/numbers';
import { Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { loadDailyTotals, loadFirstRideDate, sumTotals } from '../../use-cases/load/trends';
import { PeriodFigures } from './PeriodFigures';

const MAX_BAR_HEIGHT = 48;
/** An easy day stays a short bar, even when it is the week's only ride. */
const MIN_FULL_SCALE_LOAD = 100;

function DailyLoadBars({ days }: { readonly days: readonly PeriodTotals[] }): ReactNode {
  const colors = useColors();
  const today = useToday();
  const fullScaleLoad = Math.max(MIN_FULL_SCALE_LOAD, ...days.map(({ load }) => load));
  return (
    <Row gap="xs" align="flex-end">
      {Array.from({ length: 7 }, (_, weekdayIndex) => {
        const localDate = addDays(getWeekStart(today), weekdayIndex);
        const load = days.find((day) => day.localDate === localDate)?.load ?? 0;
        const isToday = localDate === today;
        return (
          <Stack key={localDate} fill accessible gap="none">
            {load > 0 && (
              <Text variant="label" align="center">
                {formatNumber(load)}
              </Text>
            )}
            <View
              style={{
                height: 3 + (MAX_BAR_HEIGHT * load) / fullScaleLoad,
                backgroundColor: load > 0 ? colors.blue : colors.hairline,
              }}
            />
            <Text
              variant="label"
              align="center"
              color={isToday ? 'onAccent' : 'muted'}
              style={[{ marginTop: 2 }, isToday && { backgroundColor: colors.accent }]}
            >
              {formatDate(localDate, 'weekday')}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

/** For Today. It renders nothing before the first ride. */
export function ThisWeekSection(): ReactNode {
  const weekStart = getWeekStart(useToday());
  const fromDate = addDays(weekStart, -7);
  const query = useRiderQuery(loadDailyTotals, [{ fromDate, toDate: addDays(weekStart, 6) }]);
  if (useRiderQuery(loadFirstRideDate, []).data === null) return null;
  return (
    <QueryView query={query} skeletonHeight={180}>
      {(days) => {
        const thisWeek = days.filter(({ localDate }) => localDate >= weekStart);
        const lastWeek = sumTotals(fromDate, days.slice(0, days.length - thisWeek.length));
        return (
          <Section
            title="This week"
            action={
              <Text
                variant="label"
                color="muted"
              >{`Last week’s load: ${formatNumber(lastWeek.load)}`}</Text>
            }
          >
            <PeriodFigures totals={sumTotals(weekStart, thisWeek)} />
            <DailyLoadBars days={thisWeek} />
          </Section>
        );
      }}
    </QueryView>
  );
}
