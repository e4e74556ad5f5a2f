import { DEFAULT_RESTING_HR, estimateMaxHr } from '@cycling/core/rider/thresholds';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useRiderMutation } from '../../context/useRiderMutation';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { completeOnboarding } from '../../use-cases/account/profile';
import { getToday } from '../../use-cases/riderContext';
import { OnboardingStep } from './OnboardingStep';
import { PermissionList } from './PermissionList';
import { PersonalStep, type PersonalValues } from './PersonalStep';
import { type RenderFtpReader, ThresholdsStep, type ThresholdValues } from './ThresholdsStep';

interface OnboardingProps {
  readonly renderFtpReader?: RenderFtpReader;
  /** Alternatives to onboarding, shown on its first step. */
  readonly children: ReactNode;
}

export function Onboarding({ renderFtpReader, children }: OnboardingProps): ReactNode {
  const today = getToday(useSession());
  const completion = useRiderMutation(completeOnboarding);
  const [stepNumber, setStepNumber] = useState(1);
  const [personalValues, setPersonalValues] = useState<PersonalValues | null>(null);
  const [thresholdValues, setThresholdValues] = useState<ThresholdValues | null>(null);

  function submitPersonalStep(values: PersonalValues): void {
    // A max HR that is still the suggestion follows a corrected birth year.
    if (
      personalValues &&
      thresholdValues?.thresholds.maxHr === estimateMaxHr(personalValues.birthYear, today)
    ) {
      const maxHr = estimateMaxHr(values.birthYear, today);
      setThresholdValues({
        ...thresholdValues,
        thresholds: { ...thresholdValues.thresholds, maxHr },
      });
    }
    setPersonalValues(values);
    setStepNumber(2);
  }

  if (stepNumber === 1 || !personalValues) {
    return (
      <PersonalStep today={today} initialValues={personalValues} onSubmit={submitPersonalStep}>
        {children}
      </PersonalStep>
    );
  }

  if (stepNumber === 2 || !thresholdValues) {
    const suggestions = {
      maxHr: estimateMaxHr(personalValues.birthYear, today),
      restingHr: DEFAULT_RESTING_HR,
      lthr: null,
      ftpW: null,
    };
    return (
      <ThresholdsStep
        initialValues={
          thresholdValues ?? { thresholds: suggestions, hrZoneMethod: 'max', ftpSource: 'manual' }
        }
        renderFtpReader={renderFtpReader}
        onBack={(values) => {
          setThresholdValues(values ?? thresholdValues);
          setStepNumber(1);
        }}
        onSubmit={(values) => {
          setThresholdValues(values);
          setStepNumber(3);
        }}
      />
    );
  }

  const { weightKg, ...personalProfile } = personalValues;
  const { hrZoneMethod, ...thresholdInput } = thresholdValues;
  const input = { ...thresholdInput, weightKg, profile: { ...personalProfile, hrZoneMethod } };
  return (
    <OnboardingStep
      stepNumber={3}
      title="Permissions"
      onBack={() => setStepNumber(2)}
      mainAction={
        <Button
          label="Finish"
          isBusy={completion.isPending}
          onPress={() => completion.run(input)}
        />
      }
    >
      <Text>
        Allow what you want to use, and skip the rest. You can come back to these in Settings.
      </Text>
      <PermissionList />
    </OnboardingStep>
  );
}
