import type { PeripheralProblem } from '../../services/broadcast';
import { formatCount } from '../../ui/format/numbers';
import type { BroadcastState } from '../../use-cases/broadcast/hrBroadcast';

export const PROBLEM_MESSAGES: Record<PeripheralProblem, string> = {
  poweredOff: 'Bluetooth is off. Turn it on, then start again.',
  unauthorized:
    "The app is not allowed to use Bluetooth. Allow it in your device's settings, then start again.",
  unsupported:
    "This phone's Bluetooth can't act as a sensor. Pair your strap with the other device directly.",
  failed: "The broadcast couldn't run. Turn Bluetooth off and on, then start again.",
};

export function describeConnection({
  isOn,
  isAdvertising,
  subscriberCount,
}: BroadcastState): string {
  if (!isOn) return 'Off';
  if (!isAdvertising) return 'Starting';
  return subscriberCount === 0
    ? 'Waiting for a device'
    : `Connected to ${formatCount(subscriberCount, 'device')}`;
}
