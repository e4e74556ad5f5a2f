import type { ReactNode } from 'react';
import { useCurrentThresholds } from '../../context/useRider';
import { useRiderMutation } from '../../context/useRiderMutation';
import { ThresholdSection } from '../../features/account/ThresholdSection';
import { HrZonesSection, PowerZonesSection } from '../../features/account/ZoneSections';
import { renderFtpReader } from '../../features/recovery/health/FtpReader';
import { Screen } from '../../ui/Screen';
import { changeProfile } from '../../use-cases/account/profile';

export function ZonesScreen(): ReactNode {
  const thresholds = useCurrentThresholds();
  const profileChange = useRiderMutation(changeProfile);
  return (
    <Screen title="Thresholds and zones">
      <ThresholdSection kind="ftpW" renderFtpReader={renderFtpReader} />
      <PowerZonesSection ftpW={thresholds.ftpW} />
      <ThresholdSection kind="maxHr" />
      <ThresholdSection kind="restingHr" />
      <ThresholdSection kind="lthr" />
      <HrZonesSection
        method={thresholds.hrZoneMethod}
        thresholds={thresholds}
        onMethodChange={(hrZoneMethod) => profileChange.run({ hrZoneMethod })}
      />
    </Screen>
  );
}
