import { resolveThresholds } from '@cycling/core/rider/thresholds';
import type { LocalDate } from '@cycling/core/time/localDate';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useRider } from '../../context/useRider';
import { useRiderMutation } from '../../context/useRiderMutation';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { TERMS } from '../../ui/glossary';
import { Stat } from '../../ui/Stat';
import { saveThreshold } from '../../use-cases/account/profile';

interface RampTestResultProps {
  readonly proposedFtpW: number | null;
  readonly hasReachedTop: boolean;
  /** The date of the test, from which an adopted FTP is in effect. */
  readonly localDate: LocalDate;
}

export function RampTestResult({
  proposedFtpW,
  hasReachedTop,
  localDate,
}: RampTestResultProps): ReactNode {
  const { ftpW } = resolveThresholds(useRider(), localDate);
  const adoption = useRiderMutation(saveThreshold);
  if (proposedFtpW === null)
    return (
      <Banner
        title="No FTP from this test"
        message="The ramp was too short, or its power gives no plausible FTP."
      />
    );
  return (
    <Card>
      <Stat
        size="large"
        label="Ramp test FTP"
        value={String(proposedFtpW)}
        unit="W"
        caption={
          hasReachedTop
            ? 'You reached the top of the ramp, so your FTP may be higher. Use this value and test again on another day.'
            : '75% of your best minute'
        }
        term={TERMS.ftp}
      />
      {ftpW === proposedFtpW ? (
        <Badge tone="positive" icon={Check} label="Your FTP from this day" />
      ) : (
        <Button
          variant="secondary"
          label={`Use ${proposedFtpW} W as my FTP`}
          isBusy={adoption.isPending}
          onPress={() =>
            adoption.run({
              kind: 'ftpW',
              value: proposedFtpW,
              effectiveDate: localDate,
              source: 'ride',
            })
          }
        />
      )}
    </Card>
  );
}
