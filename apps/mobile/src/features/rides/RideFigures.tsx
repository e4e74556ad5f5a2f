import type { LoadSource } from '@cycling/core/load/rideLoad';
import { SECONDS_PER_HOUR } from '@cycling/core/time/localDate';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUnits } from '../../context/useRider';
import type { RideSummary } from '../../storage/rides/schema';
import { Banner } from '../../ui/Banner';
import type { Term } from '../../ui/Explained';
import { formatDuration, formatNumber, MISSING_VALUE } from '../../ui/format/numbers';
import { Grid } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { RIDE_TERMS } from './rideTerms';

interface RideFigure {
  readonly label: string;
  readonly value: string;
  readonly unit?: string;
  readonly term?: Term;
}

const LOAD_SOURCE_NOTES: Record<LoadSource, string> = {
  override: 'You set the load yourself.',
  power: 'Load comes from power.',
  mixed: 'Load comes from power, and from heart rate where power was missing.',
  hr: 'Load comes from heart rate.',
  rpe: 'Load comes from how hard the ride felt.',
};

/** From 10 h, h:mm:ss is wider than a column of a small phone. */
function getElapsedTime(elapsedSec: number): Pick<RideFigure, 'value' | 'unit'> {
  const hours = elapsedSec / SECONDS_PER_HOUR;
  return hours < 10
    ? { value: formatDuration(elapsedSec) }
    : { value: formatNumber(hours, 1), unit: 'h' };
}

/** Omits the figures that the ride lacks. */
function FigureGrid({ figures }: { readonly figures: readonly RideFigure[] }): ReactNode {
  const presentFigures = figures.filter(({ value }) => value !== MISSING_VALUE);
  if (presentFigures.length === 0) return null;
  return (
    <Grid columnCount={3}>
      {presentFigures.map((figure) => (
        <Stat key={figure.label} {...figure} />
      ))}
    </Grid>
  );
}

export function RideAverages({ ride }: { readonly ride: RideSummary }): ReactNode {
  const { speed } = useUnits();
  return (
    <FigureGrid
      figures={[
        { label: 'Avg speed', ...speed.getQuantity(ride.avgSpeedMs) },
        { label: 'Avg power', value: formatNumber(ride.avgPowerW), unit: 'W' },
        { label: 'Avg heart rate', value: formatNumber(ride.avgHr), unit: 'bpm' },
      ]}
    />
  );
}

export function RideTotalsSection({ ride }: { readonly ride: RideSummary }): ReactNode {
  const { speed, elevation } = useUnits();
  if (ride.source === 'manual') return null;
  return (
    <Section title="Totals">
      <FigureGrid
        figures={[
          { label: 'Max speed', ...speed.getQuantity(ride.maxSpeedMs) },
          { label: 'Max power', value: formatNumber(ride.maxPowerW), unit: 'W' },
          { label: 'Max heart rate', value: formatNumber(ride.maxHr), unit: 'bpm' },
          { label: 'Ascent', ...elevation.getQuantity(ride.ascentM) },
          { label: 'Work', value: formatNumber(ride.workKj), unit: 'kJ', term: RIDE_TERMS.work },
          {
            label: 'HR recovery',
            value: formatNumber(ride.hrRecovery),
            unit: 'bpm',
            term: RIDE_TERMS.hrRecovery,
          },
          { label: 'Avg cadence', value: formatNumber(ride.avgCadenceRpm), unit: 'rpm' },
          { label: 'Elapsed time', ...getElapsedTime(ride.elapsedSec) },
        ]}
      />
    </Section>
  );
}

export function RideLoadSection({ ride }: { readonly ride: RideSummary }): ReactNode {
  const { navigate } = useNavigation();
  const ftpNote = ride.tss === null ? '' : ` Your FTP on that day was ${ride.ftpW} W.`;
  return (
    <Section title="Training load">
      <FigureGrid
        figures={[
          { label: 'Load', value: formatNumber(ride.load), term: RIDE_TERMS.load },
          { label: 'TSS', value: formatNumber(ride.tss), term: RIDE_TERMS.tss },
          { label: 'TRIMP', value: formatNumber(ride.trimp), term: RIDE_TERMS.trimp },
          { label: 'NP', value: formatNumber(ride.npW), unit: 'W', term: RIDE_TERMS.np },
          {
            label: 'IF',
            value: formatNumber(ride.intensityFactor, 2),
            term: RIDE_TERMS.intensityFactor,
          },
          { label: 'Effort', value: formatNumber(ride.rpe), unit: 'of 10', term: RIDE_TERMS.rpe },
        ]}
      />
      {ride.loadSource ? (
        <Text variant="caption" color="muted">
          {LOAD_SOURCE_NOTES[ride.loadSource] + ftpNote}
        </Text>
      ) : (
        <Banner
          message="Say how hard this ride felt, and it counts towards your fitness."
          action={{ label: 'Rate it', onPress: () => navigate('EditRide', { rideId: ride.id }) }}
        />
      )}
      {ride.avgPowerW !== null && ride.ftpW === null && (
        <Banner
          message="Power zones and TSS need your FTP."
          action={{ label: 'Add FTP', onPress: () => navigate('Zones') }}
        />
      )}
    </Section>
  );
}
