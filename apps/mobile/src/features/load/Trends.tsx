import { countDaysBetween, type LocalDate } from '@cycling/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../context/useRider';
import { Choice, type ChoiceOption } from '../../ui/Choice';
import { Stack } from '../../ui/layout';
import { getTrendRange, type TrendPeriod } from '../../use-cases/load/trends';
import { FitnessChart } from './FitnessChart';
import { FormSummary } from './FormSummary';
import { FtpSuggestionCard } from './FtpSuggestionCard';
import { LoadBasisSection } from './LoadBasisSection';
import { PowerCurveSection } from './PowerCurveSection';
import { Vo2MaxSection } from './Vo2MaxSection';
import { WeeklySection } from './WeeklySection';
import { ZoneTimeSection } from './ZoneTimeSection';

const PERIOD_OPTIONS: ChoiceOption<TrendPeriod>[] = [
  { value: 42, label: '6 wk' },
  { value: 91, label: '3 mo' },
  { value: 182, label: '6 mo' },
  { value: 365, label: '1 yr' },
  { value: 'all', label: 'All' },
];

export function Trends({ firstRideDate }: { readonly firstRideDate: LocalDate }): ReactNode {
  const today = useToday();
  const [selectedPeriod, setPeriod] = useState<TrendPeriod | null>(null);
  const period = selectedPeriod ?? (countDaysBetween(firstRideDate, today) < 42 ? 42 : 91);
  const range = getTrendRange(period, firstRideDate, today);
  return (
    <>
      <FormSummary />
      <Stack gap="none">
        <Choice label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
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
