import { createWidget, type Widget } from 'expo-widgets';
import { COLORS } from '@/lib/theme/colors';
import { WIDGET_NAMES, type Snapshot } from './frames';
import { drawOnIos, type IosContent, type IosProps } from './iosLayout';
import { METRICS, type WidgetName } from './parts';

const widgets: Partial<Record<WidgetName, Widget<IosProps>>> = {};

/** iOS keeps each widget's frames in the app group, and moves from one to the next by itself. */
export async function showSnapshot(snapshot: Snapshot): Promise<void> {
  for (const name of WIDGET_NAMES) {
    widgets[name] ??= createWidget(name, drawOnIos);
    widgets[name].updateTimeline(
      snapshot.map(({ from, faces }) => {
        const content: IosContent = { face: faces[name], palettes: COLORS, metrics: METRICS };
        return { date: new Date(from), props: { json: JSON.stringify(content) } };
      }),
    );
  }
}
