import { createPacketError, readUnsigned } from './fields';

export function decodeBatteryPercent(bytes: Uint8Array): number {
  const batteryPercent = readUnsigned(bytes, 0, 1);
  if (batteryPercent > 100) {
    throw createPacketError(
      `batteryPercent is out of range: expected at most 100, received ${batteryPercent}`,
    );
  }
  return batteryPercent;
}
