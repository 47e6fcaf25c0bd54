import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { ROW } from '@/lib/theme/tokens';
import { hasLargeText, type TextVariant } from '@/lib/theme/typography';
import { Icon, IconCircle } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'aria-label' | 'aria-checked' | 'aria-expanded' | 'role' | 'disabled'
> {
  title: string;
  subtitle?: string;
  icon?: string;
  iconColor?: string;
  /** In place of the icon. */
  leading?: ReactNode;
  /** Muted text, or a figure, at the end. With large text it moves under the title. */
  value?: ReactNode;
  /** Puts the value under the title, for one too long to sit beside it. */
  stacked?: boolean;
  /** In place of the chevron, which large text leaves out. A row that can be pressed must not hold another control. */
  trailing?: ReactNode;
  /** Makes the row one of a set of choices, ticked when true. */
  selected?: boolean;
  destructive?: boolean;
  onPress?: () => void;
}

const muted = (variant: TextVariant, words: string, style?: TextStyle): ReactNode => (
  <Text variant={variant} tone="muted" style={style}>
    {words}
  </Text>
);

export function Row({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  value,
  stacked,
  trailing,
  selected,
  destructive,
  onPress,
  ...control
}: RowProps): ReactNode {
  const isChoice = selected !== undefined;
  const below = stacked || hasLargeText();
  // Large text needs the icon's room, or a word such as "Subscriptions" is split.
  const glyph = hasLargeText() ? undefined : icon;
  const figure = typeof value === 'string' ? muted('body', value, styles.value) : value;
  const hasMore = subtitle || (below && figure);
  const name = (
    <Text variant="strong" tone={destructive ? 'expense' : 'text'} style={!hasMore && styles.body}>
      {title}
    </Text>
  );
  const content = (
    <>
      {leading}
      {glyph && iconColor ? <IconCircle icon={glyph} color={iconColor} /> : null}
      {glyph && !iconColor ? <Icon name={glyph} tone={destructive ? 'expense' : 'muted'} /> : null}
      {hasMore ? (
        <View style={styles.body}>
          {name}
          {subtitle ? muted('caption', subtitle) : null}
          {below && figure ? <View style={styles.below}>{figure}</View> : null}
        </View>
      ) : (
        name
      )}
      {!below && figure}
      {trailing}
      {selected ? <Icon name="check" tone="accent" /> : null}
      {onPress && trailing === undefined && !isChoice && !destructive && !hasLargeText() ? (
        <Icon name="chevron-right" size={20} tone="muted" />
      ) : null}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      feedback="shade"
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.row}
      {...control}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW, minHeight: 54 },
  body: { flex: 1, gap: 2 },
  below: { alignItems: 'flex-start' },
  value: hasLargeText() ? {} : { maxWidth: '50%', textAlign: 'right' },
});
