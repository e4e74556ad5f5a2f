import { HIGH_WEEKLY_LOAD, MAX_WEEKLY_LOSS_FRACTION } from '@cycling/core/insights/fuelling';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Banner } from '../../ui/Banner';
import type { Term } from '../../ui/Explained';
import { formatCount, formatNumber, formatPercent, formatSigned } from '../../ui/format/numbers';
import { TERMS } from '../../ui/glossary';
import { Grid } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { type Fuelling, loadFuelling } from '../../use-cases/insights/fuelling';

const FUELLING_TERM: Term = {
  name: 'Fuelling',
  explanation: `A notice appears when your weight trend falls faster than ${formatPercent(MAX_WEEKLY_LOSS_FRACTION)} a week while your training load over the last two weeks is ${HIGH_WEEKLY_LOAD} a week or more, about seven steady hours.`,
};

function NoticeBanner({ fuelling }: { readonly fuelling: Fuelling }): ReactNode {
  return (
    <Banner
      tone="warning"
      icon={Utensils}
      title="Check your fuelling"
      message={`Your weight trend is falling ${formatPercent(-fuelling.rate.fractionPerWeek, 1)} a week while your training load is high. That can go with eating too little for the work you do. Consider raising it with your doctor or a sports dietitian.`}
    />
  );
}

/** Renders nothing unless the notice applies. */
export function FuellingNotice(): ReactNode {
  const { data: fuelling } = useRiderQuery(loadFuelling, []);
  return fuelling?.needsNotice && <NoticeBanner fuelling={fuelling} />;
}

function FuellingFigures({ fuelling }: { readonly fuelling: Fuelling }): ReactNode {
  const { needsNotice, rate, trendKg, weeklyLoad, rideDayCount, energyKcal, proteinG } = fuelling;
  return (
    <>
      {needsNotice ? (
        <NoticeBanner fuelling={fuelling} />
      ) : (
        <Text>
          No notice: your records do not show fast weight loss and high training load together.
        </Text>
      )}
      <Grid columnCount={2}>
        <Stat
          label="Weight per week"
          value={formatSigned(100 * rate.fractionPerWeek, 1)}
          unit="%"
          caption={formatCount(rate.sampleCount, 'weigh-in')}
        />
        <Stat
          label="Load per week"
          term={TERMS.tss}
          value={formatNumber(weeklyLoad)}
          caption={formatCount(rideDayCount, 'ride day')}
        />
        {energyKcal && (
          <Stat
            label="Energy per day"
            value={formatNumber(energyKcal.dailyMean)}
            unit="kcal"
            caption={formatCount(energyKcal.dayCount, 'logged day')}
          />
        )}
        {proteinG && (
          <Stat
            label="Protein per day"
            value={formatNumber(proteinG.dailyMean)}
            unit="g"
            caption={`${formatNumber(proteinG.dailyMean / trendKg, 1)} g/kg, ${formatCount(proteinG.dayCount, 'logged day')}`}
          />
        )}
      </Grid>
      {!energyKcal && !proteinG && (
        <Text variant="caption" color="muted">
          Energy and protein appear here when a food app writes them to your health data.
        </Text>
      )}
    </>
  );
}

export function FuellingSection(): ReactNode {
  return (
    <Section title="Fuelling" term={FUELLING_TERM}>
      <QueryView query={useRiderQuery(loadFuelling, [])}>
        {(fuelling) =>
          fuelling ? (
            <FuellingFigures fuelling={fuelling} />
          ) : (
            <Text color="muted">Needs three recent weigh-ins spread over at least a week.</Text>
          )
        }
      </QueryView>
    </Section>
  );
}
