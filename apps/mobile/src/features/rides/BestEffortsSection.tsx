import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Badge } from '../../ui/Badge';
import { formatDurationWords, formatNumber } from '../../ui/format/numbers';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Table, type TableColumn } from '../../ui/Table';
import { loadRankedEfforts, type RankedEffort } from '../../use-cases/rides/rideDetail';

const BEST_EFFORTS_TERM = {
  name: 'Best efforts',
  explanation:
    'The highest average power you held for each duration on this ride, marked where it beat your earlier rides.',
};

function renderRecord({ record }: RankedEffort): ReactNode {
  if (!record) return null;
  return record.period === 'allTime' ? (
    <Badge tone="accent" icon={Trophy} label={`All time +${record.gainW} W`} />
  ) : (
    <Badge label={`90 days +${record.gainW} W`} />
  );
}

const COLUMNS: TableColumn<RankedEffort>[] = [
  {
    title: 'Duration',
    flex: 1.4,
    renderCell: ({ durationSec }) => formatDurationWords(durationSec),
  },
  { title: 'New best', flex: 3.6, align: 'left', renderCell: renderRecord },
  { title: 'Watts', renderCell: ({ powerW }) => formatNumber(powerW) },
  { title: 'W/kg', renderCell: ({ wattsPerKg }) => formatNumber(wattsPerKg, 1) },
];

export function BestEffortsSection({ rideId }: { readonly rideId: string }): ReactNode {
  return (
    <QueryView query={useRiderQuery(loadRankedEfforts, [rideId])} skeletonHeight={0}>
      {(efforts) => {
        if (efforts.length === 0) return null;
        const hasRecord = efforts.some(({ record }) => record);
        const columns = COLUMNS.filter(
          ({ renderCell }) => hasRecord || renderCell !== renderRecord,
        );
        return (
          <Section title="Best efforts" term={BEST_EFFORTS_TERM}>
            <Table label="Best power by duration" rows={efforts} columns={columns} />
          </Section>
        );
      }}
    </QueryView>
  );
}
