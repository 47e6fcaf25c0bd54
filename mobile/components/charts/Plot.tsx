import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { leadOf, type ChartModel } from '@/lib/charts/model';
import { useColors } from '@/lib/theme/useColors';
import { Axes } from './Axes';
import { geometryOf, type Geometry } from './geometry';
import { Marks } from './Marks';
import { Reveal } from './Reveal';
import { scrubGesture } from './scrubGesture';
import { INSET, useWidth } from './useWidth';

interface Props {
  model: ChartModel;
  selected: number;
  /** Null when the mouse leaves. */
  onSelect: (slot: number | null) => void;
}

interface Laid {
  model: ChartModel;
  geometry: Geometry;
}

const HEIGHT = 190;
const DOT = 12;
/** The marks rise from this share of their height. */
const FIRST_HEIGHT = 0.7;

export function Plot({ model, selected, onSelect }: Props): ReactNode {
  const [width, measuring] = useWidth(INSET.inCard);
  const geometry = useMemo(() => (width > 0 ? geometryOf(model, width, HEIGHT) : null), [model, width]);
  return (
    <View {...measuring} style={styles.plot}>
      {geometry && (
        <GestureDetector gesture={scrubGesture(model, geometry, selected, onSelect)} touchAction="pan-y">
          <View accessible role="img" aria-label={model.label} collapsable={false} style={styles.plot}>
            <Cursor model={model} geometry={geometry} selected={selected} />
            <Drawing model={model} geometry={geometry} />
            <Dots model={model} geometry={geometry} selected={selected} />
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

// Memoised, so that dragging moves the cursor without redrawing the marks.
const Drawing = memo(function Drawing({ model, geometry }: Laid): ReactNode {
  const { width, height, bottom } = geometry;
  const { slots, series } = model;
  const subject = [slots[0]?.title, slots.length, ...series.map(({ name }) => name)].join();
  const squashed = { scaleY: FIRST_HEIGHT, translateY: (bottom - height / 2) * (1 - FIRST_HEIGHT) };
  return (
    <>
      <View style={styles.layer}>
        <Svg width={width} height={height}>
          <Axes geometry={geometry} currency={model.currency} />
        </Svg>
      </View>
      <Reveal subject={subject} from={squashed} style={styles.layer}>
        <Svg width={width} height={height}>
          <Marks model={model} geometry={geometry} />
        </Svg>
      </Reveal>
    </>
  );
});

function Cursor({ model, geometry, selected }: Laid & { selected: number }): ReactNode {
  const colors = useColors();
  const { top, bottom, slotWidth, scale } = geometry;
  const lead = leadOf(model);
  // Over an empty slot, a band would pass for a bar.
  const isBand = lead?.mark === 'bars' && !!lead.values[selected] && slotWidth >= 6;
  const width = isBand ? Math.min(slotWidth, 48) : 1;
  const left = scale.x(selected) - width / 2;
  const gliding = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(left, { duration: 70 }) }],
  }));
  const look = { width, top: top - 4, height: bottom - top + 4 };
  return (
    <Animated.View
      style={[styles.cursor, look, { backgroundColor: isBand ? colors.pressed : colors.muted }, gliding]}
    />
  );
}

function Dots({ model, geometry: { scale }, selected }: Laid & { selected: number }): ReactNode {
  const { card } = useColors();
  return model.series.map(({ mark, values, color }, index) => {
    const value = values[selected] ?? null;
    if (value === null || (mark !== 'area' && mark !== 'backdrop')) return null;
    const place = {
      left: scale.x(selected) - DOT / 2,
      top: scale.y(value) - DOT / 2,
      zIndex: mark === 'area' ? 1 : 0,
    };
    return <View key={index} style={[styles.dot, place, { backgroundColor: color, borderColor: card }]} />;
  });
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  cursor: { position: 'absolute', borderTopLeftRadius: 8, borderTopRightRadius: 8, pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
