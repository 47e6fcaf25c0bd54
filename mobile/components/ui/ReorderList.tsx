import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { TOUCH, WRAPPING_ROW } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { themedStyles } from '@/lib/theme/useColors';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Item {
  id: string;
  name: string;
  icon: string;
  color: string;
}

interface Props<T> {
  items: readonly T[];
  /** The list keeps the new order meanwhile, so a slow save never makes it jump back. */
  onChange: (items: T[]) => void;
}

/** Rows that are dragged by their handle, or moved a step at a time with their arrows. */
export function ReorderList<T extends Item>({ items: initial, onChange }: Props<T>): ReactNode {
  const styles = useStyles();
  const [items, setItems] = useState(initial);
  const [rowHeight, setRowHeight] = useState(1);
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null);

  const placeAt = (from: number, pulled: number): number =>
    Math.min(items.length - 1, Math.max(0, from + Math.round(pulled / rowHeight)));
  function move(from: number, to: number): void {
    setDrag(null);
    if (from === to) return;
    const next = [...items];
    next.splice(to, 0, ...next.splice(from, 1));
    setItems(next);
    onChange(next);
  }
  function stepAside(place: number): number {
    if (!drag) return 0;
    if (drag.from < place && place <= drag.to) return -rowHeight;
    return drag.to <= place && place < drag.from ? rowHeight : 0;
  }
  const arrow = (way: 'up' | 'down', name: string, from: number, to: number): ReactNode => (
    <IconButton
      icon={`arrow-${way}`}
      label={`Move ${name} ${way}`}
      disabled={!items[to]}
      onPress={() => move(from, to)}
    />
  );

  return (
    <Card flush onLayout={({ nativeEvent }) => setRowHeight(nativeEvent.layout.height / items.length)}>
      {items.map(({ id, name, icon, color }, place) => (
        <DraggableRow
          key={id}
          lifted={drag?.from === place}
          shift={stepAside(place)}
          onPull={(pulled) => {
            const to = placeAt(place, pulled);
            if (drag?.to !== to) setDrag({ from: place, to });
          }}
          onDrop={(pulled) => move(place, placeAt(place, pulled))}
        >
          {!hasLargeText() && <Icon name={icon} color={color} />}
          <Text variant="strong" style={styles.name}>
            {name}
          </Text>
          {arrow('up', name, place, place - 1)}
          {arrow('down', name, place, place + 1)}
        </DraggableRow>
      ))}
    </Card>
  );
}

interface RowProps extends PropsWithChildren {
  lifted: boolean;
  shift: number;
  onPull: (distance: number) => void;
  onDrop: (distance: number) => void;
}

function DraggableRow({ lifted, shift, onPull, onDrop, children }: RowProps): ReactNode {
  const styles = useStyles();
  const pulled = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationY }) => {
      pulled.set(translationY);
      onPull(translationY);
    })
    .onEnd(({ translationY }, completed) => {
      pulled.set(0);
      onDrop(completed ? translationY : 0);
    });
  return (
    <View style={{ zIndex: Number(lifted), transform: [{ translateY: shift }] }}>
      <Animated.View style={[styles.row, lifted && styles.lifted, follow]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} testID="drag-handle" style={styles.handle}>
            <Icon name="drag-vertical" tone="muted" />
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...WRAPPING_ROW, justifyContent: 'flex-end', paddingVertical: 6, paddingRight: 4 },
  lifted: { backgroundColor: colors.fill },
  handle: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  // Large text takes the whole line, and the arrows go under it.
  name: hasLargeText() ? { flexGrow: 1, flexBasis: '80%' } : { flex: 1, paddingLeft: 10 },
}));
