import { useSyncExternalStore } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useUnits } from '../../context/useRider';
import { formatNumber } from '../../ui/format/numbers';
import type { SensorState } from '../../use-cases/sensors/sensorManager';

const LOW_BATTERY_PERCENT = 15;

/** The sensor's connection state, current values and battery level. */
export function useSensorStatusText({
  id,
  status,
  isEnabled,
  batteryPercent,
}: SensorState): string {
  const { sensors, services } = useSession();
  const { speed } = useUnits();
  const valueText = useSyncExternalStore(sensors.onReadings, () =>
    (
      [
        ['hr', 'bpm'],
        ['powerW', 'W'],
        ['cadenceRpm', 'rpm'],
        ['speedMs', null],
      ] as const
    )
      .flatMap(([metric, unit]) => {
        const value = sensors.getCurrentValue(metric, id);
        if (value === null) return [];
        return unit ? `${formatNumber(value)} ${unit}` : speed.format(value);
      })
      .slice(0, 2)
      .join(' · '),
  );
  if (status === 'off') return isEnabled ? 'Not used for this ride' : 'Not in use';
  if (status === 'lost') return 'No signal. Reconnecting…';
  if (status === 'searching') {
    return services.sensorSource?.hasSystemChooser
      ? 'Not connected. Wake it, then search again.'
      : 'Searching… Wear or move it to wake it.';
  }
  const batteryText =
    batteryPercent === null
      ? ''
      : ` · ${batteryPercent <= LOW_BATTERY_PERCENT ? 'Low battery' : 'Battery'} ${batteryPercent}%`;
  return (valueText || 'Connected') + batteryText;
}
