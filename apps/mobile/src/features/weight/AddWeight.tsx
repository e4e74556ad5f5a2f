import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import { useCurrentThresholds, useUnits } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Button } from '../../ui/Button';
import { formatNumber } from '../../ui/format/numbers';
import { ListRow } from '../../ui/ListRow';
import { loadCurrentWeightKg } from '../../use-cases/account/profile';
import { WeightSheet } from './WeightSheet';

function useAddWeightSheet(): { weightKg: number | null; openSheet: () => void; sheet: ReactNode } {
  const { data: weightKg = null, isPending } = useRiderQuery(loadCurrentWeightKg, []);
  const [isOpen, setIsOpen] = useState(false);
  return {
    weightKg,
    openSheet: () => setIsOpen(true),
    sheet: isOpen && !isPending && (
      <WeightSheet initialWeightKg={weightKg} onClose={() => setIsOpen(false)} />
    ),
  };
}

export function AddWeightButton(): ReactNode {
  const { openSheet, sheet } = useAddWeightSheet();
  return (
    <>
      <Button icon={Plus} label="Add weight" onPress={openSheet} />
      {sheet}
    </>
  );
}

/** The profile's weight, which is always the latest entry. */
export function CurrentWeightRow(): ReactNode {
  const { weightKg, openSheet, sheet } = useAddWeightSheet();
  const { ftpW } = useCurrentThresholds();
  const { weight } = useUnits();
  return (
    <>
      <ListRow
        icon={Scale}
        title="Weight"
        subtitle={ftpW && weightKg ? `FTP is ${formatNumber(ftpW / weightKg, 2)} W/kg` : undefined}
        value={weight.format(weightKg)}
        onPress={openSheet}
      />
      {sheet}
    </>
  );
}
