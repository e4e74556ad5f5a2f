import { usePaidFeature } from '../../context/paidFeature';
import { useRiderQuery } from '../../context/useRiderQuery';
import type { ChartMarker } from '../../ui/chart/chartSpec';
import { loadDoseMarkers } from '../../use-cases/medication/doseMarkers';

export function useDoseMarkers(): readonly ChartMarker[] | undefined {
  const { data } = useRiderQuery(loadDoseMarkers, []);
  return usePaidFeature('insights').isUnlocked ? data : undefined;
}
