import { createRequire } from 'node:module';
import { vi } from 'vitest';
import type { Scheme } from '@/lib/theme/colors';
import type { Snapshot } from '../frames';
// With no extension, ESLint takes this for the Android file.
import { showSnapshot as showOnIos } from '../homeScreen.js';
import { showSnapshot as showOnAndroid } from '../homeScreen.android';
import type { WidgetName } from '../parts';
import { openIosRuntime, type IosNode } from './iosRuntime';

// The native halves of the two libraries are stand-ins, written from their sources. The trees are their own.
const phone = vi.hoisted(() => ({
  timelines: new Map<string, { date: Date; props: object }[]>(),
  files: new Map<string, string>(),
  pushed: new Map<string, Record<string, unknown>>(),
  handleTask: async (_task: object): Promise<void> => undefined,
}));

vi.mock('expo-widgets', () => ({
  createWidget: (name: string) => ({
    updateTimeline: (transactions: []) => phone.timelines.set(name, transactions),
  }),
}));
vi.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: class {
    constructor(
      _folder: string,
      private name: string,
    ) {}
    write = (text: string) => phone.files.set(this.name, text);
    textSync() {
      if (!phone.files.has(this.name)) throw new Error('No such file');
      return phone.files.get(this.name);
    }
  },
}));
vi.mock('react-native-android-widget', async () => {
  const load = (await import('node:module')).createRequire(import.meta.url);
  return {
    ...load('react-native-android-widget/lib/commonjs/widgets/FlexWidget'),
    ...load('react-native-android-widget/lib/commonjs/widgets/TextWidget'),
    registerWidgetTaskHandler: (handler: typeof phone.handleTask) => (phone.handleTask = handler),
    requestWidgetUpdate: async (request: { widgetName: string; renderWidget(): Record<string, unknown> }) =>
      phone.pushed.set(request.widgetName, request.renderWidget()),
  };
});

const { buildWidgetTree } = createRequire(import.meta.url)(
  'react-native-android-widget/lib/commonjs/api/build-widget-tree',
);
export const renderOnIos = await openIosRuntime();

interface AndroidNode {
  type: string;
  props: { text?: string; accessibilityLabel?: string; clickActionData?: { uri: string } };
  children?: AndroidNode[];
}

/** What a user gets of one widget. */
export interface Seen {
  tree: object;
  texts: string[];
  /** The whole widget's first. */
  links: string[];
  spoken: string;
}

export interface HomeScreen {
  show(snapshot: Snapshot): Promise<void>;
  /** At the present time, with the app closed. */
  see(name: WidgetName, scheme?: Scheme): Promise<Seen>;
}

export function iosNodes(node: IosNode): IosNode[] {
  return [node, ...[node.props.children ?? []].flat().flatMap(iosNodes)];
}

const ios: HomeScreen = {
  show: showOnIos,
  async see(name, colorScheme = 'light') {
    const transaction = phone.timelines.get(name)!.findLast(({ date }) => date.getTime() <= Date.now())!;
    const tree = renderOnIos(transaction.props, { colorScheme, widgetRenderingMode: 'fullColor' });
    const modifier = (type: string) => tree.props.modifiers!.find(({ $type }) => $type === type)!;
    const nodes = iosNodes(tree);
    return {
      tree,
      texts: nodes.flatMap(({ props }) => props.text || []),
      links: [modifier('widgetURL').url as string, ...nodes.flatMap(({ props }) => props.destination ?? [])],
      spoken: modifier('accessibilityLabel').label as string,
    };
  },
};

function seenOnAndroid(element: unknown): Seen {
  const tree: AndroidNode = buildWidgetTree(element);
  const within = (node: AndroidNode): AndroidNode[] => [node, ...(node.children ?? []).flatMap(within)];
  return {
    tree,
    texts: within(tree).flatMap(({ props }) => props.text || []),
    links: within(tree).flatMap(({ props }) => props.clickActionData?.uri ?? []),
    spoken: tree.props.accessibilityLabel!,
  };
}

const android: HomeScreen = {
  show: showOnAndroid,
  async see(widgetName, scheme = 'light') {
    const renderWidget = vi.fn();
    await phone.handleTask({ widgetInfo: { widgetName }, widgetAction: 'WIDGET_UPDATE', renderWidget });
    return seenOnAndroid(renderWidget.mock.lastCall![0][scheme]);
  },
};

export const HOME_SCREENS = { ios, android };
export const androidFiles = phone.files;
export const lastPushedToAndroid = (name: WidgetName) => seenOnAndroid(phone.pushed.get(name)!.light);
