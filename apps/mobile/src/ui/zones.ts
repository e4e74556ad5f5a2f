import type { ZoneKind } from '@cycling/core/rider/zones';

export interface ZoneStyle {
  readonly name: string;
  /** The same in both themes. Text on it uses the colour `onAccent`. */
  readonly color: string;
}

export const ZONE_STYLES: Record<ZoneKind, readonly ZoneStyle[]> = {
  power: [
    { name: 'Recovery', color: '#AEB6BD' },
    { name: 'Endurance', color: '#5AA9F5' },
    { name: 'Tempo', color: '#4CC777' },
    { name: 'Threshold', color: '#F2C21B' },
    { name: 'VO2 max', color: '#FF9442' },
    { name: 'Anaerobic', color: '#FF6B61' },
    { name: 'Sprint', color: '#C68CF5' },
  ],
  hr: [
    { name: 'Recovery', color: '#AEB6BD' },
    { name: 'Endurance', color: '#5AA9F5' },
    { name: 'Tempo', color: '#4CC777' },
    { name: 'Threshold', color: '#F2C21B' },
    { name: 'Maximum', color: '#FF6B61' },
  ],
};

export function formatZone(zoneIndex: number): string {
  return `Z${zoneIndex + 1}`;
}
