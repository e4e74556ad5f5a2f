import { UserFacingError } from '@cycling/core/errors';
import { findRider } from '@cycling/mobile/src/storage/account/profileRepository';
import { ErrorBanner } from '@cycling/mobile/src/ui/Banner';
import { Button } from '@cycling/mobile/src/ui/Button';
import { ProgressBar } from '@cycling/mobile/src/ui/ProgressBar';
import { Section } from '@cycling/mobile/src/ui/Section';
import type { Runtime } from '@cycling/mobile/src/use-cases/runtime';
import { type ReactNode, useState } from 'react';
import { loadDemoRider } from '../demo/loadDemoRider';

export function DemoRiderControls({ runtime }: { readonly runtime: Runtime }): ReactNode {
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function loadYear(): Promise<void> {
    setError(null);
    setProgress(0);
    const session = await runtime.getSession();
    if (!session || !(await findRider(session.store))) {
      throw new UserFacingError('No rider is onboarded', 'Sign in and finish the set-up first.');
    }
    await loadDemoRider(session, { onProgress: setProgress });
  }

  return (
    <Section title="Demo rider">
      <Button
        variant="secondary"
        size="small"
        label="Load a year of training"
        isBusy={progress !== null}
        onPress={() =>
          void loadYear()
            .catch(setError)
            .finally(() => setProgress(null))
        }
      />
      {progress !== null && <ProgressBar label="Demo rider" fraction={progress} />}
      <ErrorBanner error={error} />
    </Section>
  );
}
