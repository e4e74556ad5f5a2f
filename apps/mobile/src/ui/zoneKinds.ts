import type { ZoneKind } from '@cycling/core/rider/zones';
import type { ChoiceOption } from './Choice';

export const ZONE_KIND_OPTIONS: readonly ChoiceOption<ZoneKind>[] = [
  { value: 'power', label: 'Power' },
  { value: 'hr', label: 'Heart rate' },
];
