import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE, TOUCH } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface FaceProps {
  label: string;
  icon?: string;
  iconColor?: string;
  trailingIcon?: string;
  selected?: boolean;
}

interface Props extends FaceProps, Pick<TouchableProps, 'aria-label' | 'disabled'> {
  /** A chip with `selected` is a radio unless this says otherwise. */
  role?: 'button' | 'radio' | 'checkbox';
  onPress: () => void;
}

/** A chip's looks alone, for showing a value or for lying under a picker. */
export function ChipFace({ label, icon, iconColor, trailingIcon, selected }: FaceProps): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'text';
  return (
    <View style={[styles.face, selected && styles.selected]}>
      {icon ? (
        <Icon
          name={icon}
          size={16}
          tone={selected ? tone : 'muted'}
          color={selected ? undefined : iconColor}
        />
      ) : null}
      <Text variant="label" weight="semibold" tone={tone} style={styles.label}>
        {label}
      </Text>
      {trailingIcon ? <Icon name={trailingIcon} size={16} tone={selected ? tone : 'muted'} /> : null}
    </View>
  );
}

export function Chip({ onPress, disabled, 'aria-label': name, role, ...face }: Props): ReactNode {
  const styles = useStyles();
  const kind = role ?? (face.selected === undefined ? 'button' : 'radio');
  return (
    <Touchable
      role={kind}
      aria-label={name ?? face.label}
      aria-checked={kind === 'button' ? undefined : face.selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <ChipFace {...face} />
    </Touchable>
  );
}

/** Chips on one line that scrolls out to the screen's edges, or on several lines with `wrap`. */
export function ChipRow({ wrap, children }: PropsWithChildren<{ wrap?: boolean }>): ReactNode {
  const styles = useStyles();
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

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    paddingVertical: 4,
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  face: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.rowX,
    paddingVertical: 4,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.tight },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.screen },
  line: { alignItems: 'center', gap: SPACE.tight, paddingHorizontal: SPACE.screen },
}));
