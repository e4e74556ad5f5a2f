import { InsightsScreen } from '../../screens/body/InsightsScreen';
import { MedicationEditorScreen } from '../../screens/body/MedicationEditorScreen';
import { MedicationScreen } from '../../screens/body/MedicationScreen';
import { ReportScreen } from '../../screens/body/ReportScreen';
import { SideEffectsScreen } from '../../screens/body/SideEffectsScreen';
import { WeightLogScreen } from '../../screens/body/WeightLogScreen';

export const BODY_ROUTES = {
  WeightLog: WeightLogScreen,
  Medication: { screen: MedicationScreen, linking: 'medications/:medicationId' },
  MedicationEditor: MedicationEditorScreen,
  SideEffects: SideEffectsScreen,
  Insights: InsightsScreen,
  Report: ReportScreen,
};
