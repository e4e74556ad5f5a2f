import { getHrZoneLowerBounds } from '@cycling/core/rider/zones';
import type { ReactNode } from 'react';
import { useCurrentThresholds } from '../../context/useRider';
import { useSetting } from '../../context/useSetting';
import { Choice } from '../../ui/Choice';
import { FieldFrame } from '../../ui/forms/Field';
import { Section } from '../../ui/Section';
import { formatZone } from '../../ui/zones';
import { HR_ALERT_DELAY_SEC } from '../../use-cases/coaching/hrAlert';
import { COACHING_SETTING } from '../../use-cases/coaching/coachingSetting';

const LABEL = 'Alert me above';

export function HrAlertSection(): ReactNode {
  const [preferences, setPreferences] = useSetting(COACHING_SETTING);
  const lowerBounds = getHrZoneLowerBounds(useCurrentThresholds());
  if (!preferences) return null;
  const { hrAlertZoneIndex } = preferences;
  const hint =
    hrAlertZoneIndex === null
      ? 'Choose a zone to keep an easy ride easy.'
      : `After ${HR_ALERT_DELAY_SEC} seconds above ${lowerBounds[hrAlertZoneIndex]! - 1} bpm, and again only once your heart rate has come back down.`;
  return (
    <Section title="Heart rate alert">
      <FieldFrame label={LABEL} hint={hint}>
        <Choice<number | 'off'>
          label={LABEL}
          options={[
            { value: 'off', label: 'Off' },
            ...lowerBounds.map((_, value) => ({ value, label: formatZone(value) })),
          ]}
          value={hrAlertZoneIndex ?? 'off'}
          onChange={(value) =>
            setPreferences({ ...preferences, hrAlertZoneIndex: value === 'off' ? null : value })
          }
        />
      </FieldFrame>
    </Section>
  );
}
