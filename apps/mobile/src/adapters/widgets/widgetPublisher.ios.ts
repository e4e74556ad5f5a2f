import { createWidget, widgetsDirectory } from 'expo-widgets';
import type { WidgetPublisher } from '../../services/widgets';
import { getNativeModule } from '../nativeModules';
import { IosWidgetLayout } from './IosWidgetLayout';
import { listWidgetFigures, WIDGET_NAME } from './widgetFigures';

/** The timeline, which derives from health data, is stored in the preferences of the app group. */
function excludeTimelineFromBackups(): Promise<void> {
  const { pathname } = new URL('../Library/Preferences', widgetsDirectory);
  return getNativeModule('BackupExclusion').excludeDirectory(decodeURIComponent(pathname));
}

export function createWidgetPublisher(): WidgetPublisher | null {
  const widget = createWidget(WIDGET_NAME, IosWidgetLayout);
  return {
    async publishSnapshot(snapshot) {
      if (!snapshot) return widget.updateSnapshot({ figures: [] });
      await excludeTimelineFromBackups().catch(console.error);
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
