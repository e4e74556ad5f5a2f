import type { WidgetDay } from '../../services/widgets';
import { formatNumber, formatSigned } from '../../ui/format/numbers';

/** The name under which app.config.ts declares the widget on both platforms. */
export const WIDGET_NAME = 'Training';

export interface WidgetFigure {
  readonly label: string;
  readonly value: string;
}

/** The headline figure comes first. Text only, because iOS stores it in a property list, which has no null. */
export function listWidgetFigures(day: WidgetDay | null): WidgetFigure[] {
  if (!day) return [];
  return [
    ...(day.readiness === null ? [] : [{ label: 'Readiness', value: formatNumber(day.readiness) }]),
    { label: 'Form', value: formatSigned(day.form) },
    { label: 'Week’s load', value: formatNumber(day.weekLoad) },
  ];
}
