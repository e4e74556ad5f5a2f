import { getUserMessage } from '@cycling/core/errors';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Stack } from '../ui/layout';
import { SPACE } from '../ui/theme';

interface FailureViewProps {
  readonly error: unknown;
  readonly onRetry: () => void;
  readonly onBack?: () => void;
}

export function FailureView({ error, onRetry, onBack }: FailureViewProps): ReactNode {
  return (
    <Stack fill justify="center" style={{ padding: SPACE.lg }}>
      <EmptyState icon={Wrench} title="This didn't open" message={getUserMessage(error)}>
        <Button label="Try again" onPress={onRetry} />
        {onBack && <Button variant="secondary" label="Go back" onPress={onBack} />}
      </EmptyState>
    </Stack>
  );
}
