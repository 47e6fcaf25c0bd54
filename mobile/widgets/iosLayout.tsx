import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { Colors, Scheme } from '@/lib/theme/colors';
import type { Face, METRICS, Part, Tile } from './parts';

export interface IosContent {
  face: Face;
  palettes: Record<Scheme, Colors>;
  metrics: typeof METRICS;
}

export interface IosProps {
  /** `IosContent` as text, since iOS stores props in a property list. Its placeholder has no props. */
  json?: string;
}

/**
 * The 'widget' directive turns this function into text, which the widget's own process runs. There it has
 * SwiftUI's views as globals and nothing else: no imports, and none of Babel's helpers, so no spread syntax.
 */
export function drawOnIos(props: IosProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const ui = globalThis as unknown as typeof Views & typeof Modifiers;
  const { Circle, HStack, Image, Link, ProgressView, RoundedRectangle, Spacer, Text, VStack, ZStack } = ui;
  if (!props.json) {
    return <Text modifiers={[ui.containerBackground('clear', 'widget')]}>Open Cashflow</Text>;
  }
  const { face, palettes, metrics } = JSON.parse(props.json) as IosContent;
  const colors = palettes[environment.colorScheme ?? 'light'];
  // A tinted home screen paints everything in one colour, so what lies behind text must be faint.
  const backing = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor' ? 1 : 0.35;
  const fullWidth = ui.frame({ maxWidth: Infinity, alignment: 'leading' });

  const column = (parts: Part[], key?: number): ReactElement => (
    <VStack key={key} alignment="leading" spacing={metrics.gap} modifiers={[fullWidth]}>
      {parts.map(draw)}
    </VStack>
  );

  const tile = ({ text, tone, fill, opacity }: Tile, key: number): ReactElement => (
    <ZStack key={key}>
      <RoundedRectangle
        cornerRadius={metrics.tileRadius}
        modifiers={[ui.foregroundStyle(colors[fill]), ui.opacity(opacity * backing)]}
      />
      <Text
        modifiers={[ui.font({ size: metrics.tileText, weight: 'medium' }), ui.foregroundStyle(colors[tone])]}
      >
        {text}
      </Text>
    </ZStack>
  );

  function draw(part: Part, key?: number): ReactElement {
    switch (part.kind) {
      case 'text': {
        const modifiers = [
          ui.font({ size: part.size, weight: part.weight }),
          ui.monospacedDigit(),
          ui.foregroundStyle(colors[part.tone]),
          ui.lineLimit(part.overflow === 'wrap' ? 2 : 1),
          ui.minimumScaleFactor(part.overflow === 'shrink' ? 0.3 : 1),
        ];
        return (
          <Text key={key} modifiers={modifiers}>
            {part.text}
          </Text>
        );
      }
      case 'space':
        return <Spacer key={key} minLength={0} />;
      case 'spread':
        return (
          <HStack key={key} spacing={metrics.columnGap}>
            {column(part.start)}
            <ZStack modifiers={[ui.fixedSize()]}>{draw(part.end)}</ZStack>
          </HStack>
        );
      case 'columns':
        return (
          <HStack key={key} spacing={metrics.columnGap}>
            {part.columns.map(column)}
          </HStack>
        );
      case 'bars':
        return (
          <HStack
            key={key}
            alignment="bottom"
            spacing={part.gap}
            modifiers={[ui.frame({ maxHeight: Infinity, alignment: 'bottom' })]}
          >
            {part.bars.map(({ share, tone, opacity }, place) => (
              <RoundedRectangle
                key={place}
                cornerRadius={metrics.barRadius}
                modifiers={[
                  ui.foregroundStyle(colors[tone]),
                  ui.opacity(opacity),
                  ui.frame({ height: share * part.height }),
                ]}
              />
            ))}
          </HStack>
        );
      case 'meter':
        return (
          <ProgressView
            key={key}
            value={part.share}
            modifiers={[ui.progressViewStyle('linear'), ui.tint(colors[part.tone])]}
          />
        );
      case 'tiles':
        return (
          <VStack
            key={key}
            spacing={metrics.gap}
            modifiers={[ui.fixedSize({ horizontal: false, vertical: !part.fill })]}
          >
            {part.rows.map((row, place) => (
              <HStack key={place} spacing={metrics.gap}>
                {row.map(tile)}
              </HStack>
            ))}
          </VStack>
        );
      case 'addButton':
        return (
          <Link key={key} destination={part.url} modifiers={[ui.accessibilityLabel(part.spoken)]}>
            <ZStack modifiers={[ui.frame({ width: metrics.button, height: metrics.button })]}>
              <Circle modifiers={[ui.foregroundStyle(colors.accent), ui.opacity(backing)]} />
              <Image systemName="plus" size={20} color={colors.onAccent} />
            </ZStack>
          </Link>
        );
    }
  }

  const hasButton = face.parts.some((part) => part.kind === 'spread' && part.end.kind === 'addButton');
  return (
    <VStack
      alignment="leading"
      spacing={metrics.gap}
      modifiers={[
        ui.frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        ui.padding({ all: metrics.padding }),
        ui.privacySensitive(),
        ui.accessibilityElement(hasButton ? 'contain' : 'ignore'),
        ui.accessibilityLabel(face.spoken),
        ui.widgetURL(face.url),
        ui.containerBackground(colors.card, 'widget'),
      ]}
    >
      {face.parts.map(draw)}
    </VStack>
  );
}
