import { FuelScreen } from '../../screens/recovery/FuelScreen';
import { HealthDataScreen } from '../../screens/recovery/HealthDataScreen';
import { MorningReadingScreen } from '../../screens/recovery/MorningReadingScreen';
import {
  ReadinessScreen,
  RecoveryScreen,
  StrainScreen,
  StressScreen,
} from '../../screens/recovery/ScoreScreens';
import { SleepScreen } from '../../screens/recovery/SleepScreen';
import { VitalScreen } from '../../screens/recovery/VitalScreen';

export const RECOVERY_ROUTES = {
  Readiness: ReadinessScreen,
  Recovery: RecoveryScreen,
  Strain: StrainScreen,
  Stress: StressScreen,
  Sleep: SleepScreen,
  Vital: { screen: VitalScreen, linking: 'vitals/:vital' },
  MorningReading: MorningReadingScreen,
  Fuel: FuelScreen,
  HealthData: HealthDataScreen,
};
