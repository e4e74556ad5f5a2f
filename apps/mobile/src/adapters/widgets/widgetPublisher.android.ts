import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { findWidgetDay, type WidgetPublisher, type WidgetSnapshot } from '../../services/widgets';
import { renderAndroidWidget } from './AndroidWidgetLayout';
import { listWidgetFigures, WIDGET_NAME } from './widgetFigures';

const SNAPSHOT_KEY = 'widgets.snapshot';

async function renderStoredSnapshot(): Promise<WidgetRepresentation> {
  const snapshot = JSON.parse(
    (await AsyncStorage.getItem(SNAPSHOT_KEY)) ?? 'null',
  ) as WidgetSnapshot | null;
  return renderAndroidWidget(listWidgetFigures(findWidgetDay(snapshot, Date.now())));
}

/** Android has no timeline: it runs a headless task whenever a widget is added, resized or due. */
export function createWidgetPublisher(): WidgetPublisher | null {
  return {
    async publishSnapshot(snapshot) {
      await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStoredSnapshot });
    },
    registerBackgroundTask: () =>
      registerWidgetTaskHandler(async ({ renderWidget }) =>
        renderWidget(await renderStoredSnapshot()),
      ),
  };
}
