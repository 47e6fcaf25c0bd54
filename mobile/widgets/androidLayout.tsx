// The library calls these as plain functions, so the React Compiler must not add hooks to them.
'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { COLORS, withAlpha, type Colors } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/tokens';
import { METRICS, type Bar, type Face, type Part, type TextPart, type Tile, type Tone } from './parts';

const FONTS = { medium: 'Inter-Medium', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' };
const METER_HEIGHT = 6;
// Android's weights are whole numbers.
const WHOLE = 1000;
const LINE_HEIGHT = 1.35;

// These are Android's linear layouts, not flexbox: a weighted view needs a size of 0 to get an exact share.
const across = (flex = 1): FlexWidgetStyle => ({ flex, width: 0 });
const down = (flex = 1): FlexWidgetStyle => ({ flex, height: 0, width: 'match_parent' });
const ROW: FlexWidgetStyle = { flexDirection: 'row', width: 'match_parent' };
const CENTRED: FlexWidgetStyle = { alignItems: 'center', justifyContent: 'center' };

/** Both themes, of which the launcher shows the one that the system is in. */
export function drawOnAndroid(face: Face): WidgetRepresentation {
  return { light: card(face, COLORS.light), dark: card(face, COLORS.dark) };
}

function card({ url, spoken, parts }: Face, colors: Colors): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={spoken}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: METRICS.padding,
        flexGap: METRICS.gap,
        borderRadius: RADIUS,
        backgroundColor: paint(colors, 'card'),
      }}
    >
      {parts.map((part) => draw(part, colors))}
    </FlexWidget>
  );
}

function paint(colors: Colors, tone: Tone, opacity = 1): HexColor {
  return withAlpha(colors[tone], opacity) as HexColor;
}

function box(style: FlexWidgetStyle, children: ReactElement[] = []): ReactElement {
  return <FlexWidget style={style}>{children}</FlexWidget>;
}

function draw(part: Part, colors: Colors): ReactElement {
  const column = (parts: Part[], style?: FlexWidgetStyle): ReactElement =>
    box(
      { ...across(), flexGap: METRICS.gap, ...style },
      parts.map((each) => draw(each, colors)),
    );
  const sideBySide: FlexWidgetStyle = { ...ROW, flexGap: METRICS.columnGap, alignItems: 'center' };

  switch (part.kind) {
    case 'text':
      return text(part, colors);
    case 'space':
      return box(down());
    case 'spread':
      return box(sideBySide, [column(part.start), draw(part.end, colors)]);
    case 'columns':
      return box(
        { ...sideBySide, ...(part.fill && down()) },
        part.columns.map((parts) => column(parts, part.fill ? { height: 'match_parent' } : {})),
      );
    case 'bars':
      return box(
        { ...ROW, ...down(), flexGap: part.gap, paddingTop: 4 },
        part.bars.map((each) => bar(each, colors)),
      );
    case 'meter': {
      const used = Math.round(part.share * WHOLE);
      const line = { height: METER_HEIGHT, borderRadius: METER_HEIGHT / 2 };
      return box({ ...ROW, ...line, backgroundColor: paint(colors, 'fill') }, [
        box({ ...across(used), ...line, backgroundColor: paint(colors, part.tone) }),
        box(across(WHOLE - used)),
      ]);
    }
    case 'tiles': {
      const size = part.fill ? down() : { height: METRICS.tileText * LINE_HEIGHT };
      const rows = part.rows.map((row) =>
        box(
          { ...ROW, ...down(), flexGap: METRICS.gap },
          row.map((each) => tile(each, colors)),
        ),
      );
      return box({ width: 'match_parent', flexGap: METRICS.gap, ...size }, rows);
    }
    case 'addButton':
      return (
        <FlexWidget
          clickAction="OPEN_URI"
          clickActionData={{ uri: part.url }}
          accessibilityLabel={part.spoken}
          style={{
            ...CENTRED,
            width: METRICS.button,
            height: METRICS.button,
            borderRadius: METRICS.button / 2,
            backgroundColor: paint(colors, 'accent'),
          }}
        >
          {text({ text: '+', size: 24, weight: 'medium', tone: 'onAccent', overflow: 'cut' }, colors)}
        </FlexWidget>
      );
  }
}

function text(part: Omit<TextPart, 'kind'>, colors: Colors): ReactElement {
  const shrinks = part.overflow === 'shrink';
  return (
    <TextWidget
      text={part.text}
      allowFontScaling={false}
      maxLines={part.overflow === 'wrap' ? 2 : 1}
      truncate={shrinks ? undefined : 'END'}
      style={{
        fontFamily: FONTS[part.weight],
        fontSize: part.size,
        color: paint(colors, part.tone),
        // Android fits text only to a box whose size does not depend on that text.
        ...(shrinks && {
          adjustsFontSizeToFit: true,
          width: 'match_parent',
          height: part.size * LINE_HEIGHT,
        }),
      }}
    />
  );
}

function bar({ share, tone, opacity }: Bar, colors: Colors): ReactElement {
  const filled = Math.round(share * WHOLE);
  return box({ ...across(), height: 'match_parent' }, [
    box(down(WHOLE - filled)),
    box({ ...down(filled), borderRadius: METRICS.barRadius, backgroundColor: paint(colors, tone, opacity) }),
  ]);
}

function tile({ text: label, tone, fill, opacity }: Tile, colors: Colors): ReactElement {
  return box(
    {
      ...across(),
      ...CENTRED,
      height: 'match_parent',
      borderRadius: METRICS.tileRadius,
      backgroundColor: paint(colors, fill, opacity),
    },
    [text({ text: label, size: METRICS.tileText, weight: 'medium', tone, overflow: 'cut' }, colors)],
  );
}
