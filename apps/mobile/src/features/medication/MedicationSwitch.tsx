import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useRiderMutation } from '../../context/useRiderMutation';
import { useSetting } from '../../context/useSetting';
import { SwitchRow } from '../../ui/ListRow';
import { setMedicationVisibility } from '../../use-cases/medication/reminderSettings';
import { SHOWS_MEDICATION } from '../../use-cases/medication/visibility';

export function MedicationSwitch(): ReactNode {
  const [isVisible] = useSetting(SHOWS_MEDICATION);
  const { run } = useRiderMutation(setMedicationVisibility);
  return (
    <SwitchRow
      icon={Syringe}
      title="Show medication"
      subtitle="Off hides doses and check-ins, and stops dose reminders. Nothing is deleted."
      value={isVisible ?? true}
      onChange={run}
    />
  );
}
