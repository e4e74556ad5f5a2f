import { countDaysBetween, type LocalDate } from '@cycling/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../context/useRider';
import { Stack } from '../../ui/layout';
import { type ChartRange, RangeChoice } from '../../ui/RangeChoice';
import { getTrendRange } from '../../use-cases/load/trends';
import { FitnessChart } from './FitnessChart';
import { FormSummary } from './FormSummary';
import { FtpSuggestionCard } from './FtpSuggestionCard';
import { LoadBasisSection } from './LoadBasisSection';
import { PowerCurveSection } from './PowerCurveSection';
import { Vo2MaxSection } from './Vo2MaxSection';
import { WeeklySection } from './WeeklySection';
import { ZoneTimeSection } from './ZoneTimeSection';

export function Trends({ firstRideDate }: { readonly firstRideDate: LocalDate }): ReactNode {
  const today = useToday();
  const [selectedPeriod, setPeriod] = useState<ChartRange | null>(null);
  const period = selectedPeriod ?? (countDaysBetween(firstRideDate, today) < 42 ? 42 : 91);
  const range = getTrendRange(period, firstRideDate, today);
  return (
    <>
      <FormSummary />
      <Stack gap="none">
        <RangeChoice ranges={[42, 91, 182, 365, 'all']} value={period} onChange={setPeriod} />
        <FitnessChart range={range} />
      </Stack>
      <FtpSuggestionCard />
      <WeeklySection range={range} />
      <ZoneTimeSection range={range} />
      <Vo2MaxSection range={range} />
      <PowerCurveSection />
      <LoadBasisSection />
    </>
  );
}
