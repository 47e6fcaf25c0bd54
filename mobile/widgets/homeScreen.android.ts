import { File, Paths } from 'expo-file-system';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { logError } from '@/lib/feedback/errorLog';
import { drawOnAndroid } from './androidLayout';
import { frameAt, WIDGET_NAMES, type Snapshot } from './frames';
import type { WidgetName } from './parts';

const snapshotFile = (): File => new File(Paths.document, 'widgets.json');

export async function showSnapshot(snapshot: Snapshot): Promise<void> {
  snapshotFile().write(JSON.stringify(snapshot));
  const { faces } = frameAt(snapshot, Date.now());
  for (const widgetName of WIDGET_NAMES) {
    await requestWidgetUpdate({ widgetName, renderWidget: () => drawOnAndroid(faces[widgetName]) });
  }
}

function storedSnapshot(): Snapshot {
  try {
    return JSON.parse(snapshotFile().textSync()) as Snapshot;
  } catch (error) {
    logError('Read the widgets’ figures', error);
    // The app has never run, or was ended while it wrote.
    return [];
  }
}

// Android runs this with no screen, when a widget is added or resized and every half hour.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
  const { faces } = frameAt(storedSnapshot(), Date.now());
  renderWidget(drawOnAndroid(faces[widgetInfo.widgetName as WidgetName]));
});
