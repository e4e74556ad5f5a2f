import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Masthead } from '../../ui/Screen';
import { ScreenFrame } from '../../ui/ScreenFrame';

interface OnboardingStepProps {
  readonly stepNumber: 1 | 2 | 3;
  readonly title: string;
  readonly mainAction: ReactNode;
  readonly onBack?: () => void;
  readonly children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  title,
  mainAction,
  onBack,
  children,
}: OnboardingStepProps): ReactNode {
  const footer = (
    <>
      {mainAction}
      {onBack && <Button variant="quiet" label="Back" onPress={onBack} />}
    </>
  );
  return (
    <ScreenFrame
      header={<Masthead title={title} subtitle={`Step ${stepNumber} of 3`} />}
      footer={footer}
    >
      {children}
    </ScreenFrame>
  );
}
