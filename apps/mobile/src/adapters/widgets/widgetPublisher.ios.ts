import { createWidget } from 'expo-widgets';
import type { WidgetPublisher } from '../../services/widgets';
import { IosWidgetLayout } from './IosWidgetLayout';
import { listWidgetFigures, WIDGET_NAME } from './widgetFigures';

export function createWidgetPublisher(): WidgetPublisher | null {
  const widget = createWidget(WIDGET_NAME, IosWidgetLayout);
  return {
    async publishSnapshot(snapshot) {
      if (!snapshot) return widget.updateSnapshot({ figures: [] });
      widget.updateTimeline([
        ...snapshot.days.map((day) => ({
          date: new Date(day.startAtMs),
          props: { figures: listWidgetFigures(day) },
        })),
        { date: new Date(snapshot.expiresAtMs), props: { figures: [] } },
      ]);
    },
    registerBackgroundTask: null,
  };
}
