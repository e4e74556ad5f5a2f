import type { WidgetPublisher } from '../../services/widgets';

/** A web page has no widgets. */
export function createWidgetPublisher(): WidgetPublisher | null {
  return null;
}
