import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { RADIUS, SPACE, TOUCH, WRAPPING_ROW } from '@/lib/theme/tokens';
import { fitsOneLine, hasLargeText, TYPE, WEIGHTS } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { FOR_SHOW, Touchable } from './Touchable';

interface FaceProps {
  label: string;
  icon?: string;
  iconColor?: string;
  trailingIcon?: string;
  selected?: boolean;
}

interface Props extends FaceProps {
  /** A chip with `selected` is a radio unless this says otherwise. */
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
  onPress: () => void;
}

/** A chip's looks alone. Screen readers pass over it, so what holds or covers it gives the name. */
export const ChipFace = memo(function ChipFace({
  label,
  icon,
  iconColor,
  trailingIcon,
  selected,
}: FaceProps) {
  const { accent, onAccent, card, outline, text, muted } = useColors();
  const face = [
    styles.face,
    { backgroundColor: selected ? accent : card, borderColor: selected ? accent : outline },
  ];
  const words = [TYPE.label, WEIGHTS.semibold, styles.label, { color: selected ? onAccent : text }];
  const start = icon && <Icon name={icon} size={16} color={selected ? onAccent : (iconColor ?? muted)} />;
  const end = trailingIcon && <Icon name={trailingIcon} size={16} color={selected ? onAccent : muted} />;
  if (!fitsOneLine(label)) {
    return (
      <View style={[face, styles.wrapping]}>
        {start}
        <Text style={words}>{label}</Text>
        {end}
      </View>
    );
  }
  return (
    <View {...FOR_SHOW} style={styles.box}>
      <PaperChip
        compact
        icon={start && (() => start)}
        style={[face, !!icon && styles.withIcon]}
        textStyle={[words, !!end && styles.beforeIcon]}
      >
        {label}
      </PaperChip>
      {end ? <View style={styles.end}>{end}</View> : null}
    </View>
  );
});

/** Paper's chip is under 44 points and cannot tell a browser that it is chosen, so this takes its presses. */
export function Chip({ onPress, 'aria-label': name, role, ...face }: Props): ReactNode {
  const kind = role ?? (face.selected === undefined ? 'button' : 'radio');
  return (
    <Touchable
      role={kind}
      aria-label={name ?? face.label}
      aria-checked={kind === 'button' ? undefined : face.selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <ChipFace {...face} />
    </Touchable>
  );
}

/** Chips on one line that scrolls out to the screen's edges, or on several lines with `wrap`. */
export function ChipRow({ wrap, children }: PropsWithChildren<{ wrap?: boolean }>): ReactNode {
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', paddingVertical: 4, borderRadius: RADIUS },
  box: { justifyContent: 'center' },
  face: { borderRadius: RADIUS, borderWidth: 1, paddingHorizontal: 2 },
  wrapping: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACE.rowX },
  label: { flexShrink: 1, marginVertical: hasLargeText() ? 4 : 8 },
  withIcon: { paddingLeft: 6 },
  beforeIcon: { marginRight: 34 },
  end: { position: 'absolute', right: SPACE.rowX },
  wrapped: { ...WRAPPING_ROW, columnGap: SPACE.tight },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.screen },
  line: { alignItems: 'center', gap: SPACE.tight, paddingHorizontal: SPACE.screen },
});
