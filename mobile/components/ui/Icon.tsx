import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import type { Tone } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/useColors';

type Glyph = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  /** A Material Community icon. Stored names come from any client, so an unknown one draws a tag. */
  name: string;
  size?: number;
  tone?: Tone;
  color?: string;
}

export const Icon = memo(function Icon({ name, size = 22, tone = 'text', color }: Props): ReactNode {
  const colors = useColors();
  const glyph = Object.hasOwn(MaterialCommunityIcons.glyphMap, name) ? (name as Glyph) : 'tag';
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={glyph}
      size={size}
      color={color ?? colors[tone]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
});
