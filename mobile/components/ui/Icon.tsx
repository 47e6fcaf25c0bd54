import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import type { Tone } from '@/lib/theme/colors';
import { useTones } from '@/lib/theme/useColors';

type Glyph = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  /** A Material Community icon. Stored names come from any client, so an unknown one draws a tag. */
  name: string;
  size?: number;
  tone?: Tone;
  color?: string;
  style?: TextStyle;
}

const boxes: Record<number, TextStyle> = {};

function boxOf(size: number): TextStyle {
  return (boxes[size] ??= StyleSheet.create({
    box: {
      width: size,
      height: size,
      lineHeight: size,
      fontSize: size,
      fontFamily: MaterialCommunityIcons.getFontFamily(),
      fontWeight: 'normal',
      fontStyle: 'normal',
      userSelect: 'none',
    },
  }).box);
}

/** One letter of the icon font, which is loaded at the start. The set's own component checks for it at every icon. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text', color, style }: Props) {
  const tones = useTones();
  const { glyphMap } = MaterialCommunityIcons;
  const glyph = glyphMap[Object.hasOwn(glyphMap, name) ? (name as Glyph) : 'tag'];
  return (
    <Text aria-hidden allowFontScaling={false} style={[boxOf(size), color ? { color } : tones[tone], style]}>
      {String.fromCodePoint(Number(glyph))}
    </Text>
  );
});
