import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { withAlpha, type Tone } from '@/lib/theme/colors';
import { useColors, useScheme, useTones } from '@/lib/theme/useColors';

type Glyph = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  /** A Material Community icon. Stored names come from any client, so an unknown one draws a tag. */
  name: string;
  size?: number;
  /** The side of the square that it is centred in, where that is larger. */
  box?: number;
  tone?: Tone;
  color?: string;
  style?: TextStyle;
}

const boxes: Record<string, TextStyle> = {};

function boxOf(size: number, side: number): TextStyle {
  return (boxes[`${size} ${side}`] ??= StyleSheet.create({
    box: {
      width: side,
      height: side,
      lineHeight: side,
      fontSize: size,
      fontFamily: MaterialCommunityIcons.getFontFamily(),
      fontWeight: 'normal',
      fontStyle: 'normal',
      userSelect: 'none',
      ...(side > size && { textAlign: 'center', flexShrink: 0, borderRadius: side / 2, overflow: 'hidden' }),
    },
  }).box);
}

/** One letter of the icon font, which is loaded at the start. The set's own component checks for it at every icon. */
export const Icon = memo(function Icon({ name, size = 22, box, tone = 'text', color, style }: Props) {
  const tones = useTones();
  const { glyphMap } = MaterialCommunityIcons;
  const glyph = glyphMap[Object.hasOwn(glyphMap, name) ? (name as Glyph) : 'tag'];
  const looks = [boxOf(size, box ?? size), color ? { color } : tones[tone], style];
  return (
    <Text aria-hidden allowFontScaling={false} style={looks}>
      {String.fromCodePoint(Number(glyph))}
    </Text>
  );
});

interface CircleProps extends Pick<Props, 'size' | 'color'> {
  icon: string;
  /** The full colour behind the icon, instead of a tint. */
  solid?: boolean;
}

/** Neutral without a colour, which must be `#RRGGBB`. */
export function IconCircle({ icon, color, size = 40, solid }: CircleProps): ReactNode {
  const colors = useColors();
  const hue = color ?? colors.muted;
  const tint = withAlpha(hue, useScheme() === 'dark' ? 0.2 : 0.13);
  const [ink, backgroundColor] = solid ? ['#FFFFFF', hue] : [hue, tint];
  return (
    <Icon name={icon} size={Math.round(size * 0.52)} box={size} color={ink} style={{ backgroundColor }} />
  );
}
