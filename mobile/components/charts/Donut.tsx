import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { pie } from 'victory-vendor/d3-shape';
import { Reveal } from './Reveal';
import { Slice } from './victory';

export interface DonutPart {
  value: number;
  color: string;
}

interface Props extends PropsWithChildren {
  label: string;
  parts: readonly DonutPart[];
  /** The index of the part that stands out; -1 for none. */
  selected: number;
  onPressPart: (index: number) => void;
}

const SIZE = 208;
const CENTRE = SIZE / 2;
const OUTER = CENTRE - 4;
const INNER = OUTER - 22;
const GAP = 0.03;
const TURN = 2 * Math.PI;

/** Its children sit in the hole. */
export function Donut({ label, parts, selected, onPressPart, children }: Props): ReactNode {
  const arcs = pie<DonutPart>()
    .sort(null)
    .padAngle(parts.length > 1 ? Math.min(GAP, 1 / parts.length) : 0)
    .value(({ value }) => value)([...parts]);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd(({ x, y }, completed) => {
      const angle = (Math.atan2(x - CENTRE, CENTRE - y) + TURN) % TURN;
      if (completed) onPressPart(arcs.findLastIndex(({ startAngle }) => startAngle <= angle));
    });
  return (
    <View style={styles.donut}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View accessible role="img" aria-label={label} collapsable={false}>
          <Reveal subject={label} from={{ degrees: -20 }}>
            <Svg width={SIZE} height={SIZE} pointerEvents="none">
              {arcs.map(({ data, ...slice }, index) => (
                <Slice
                  key={index}
                  slice={slice}
                  origin={{ x: CENTRE, y: CENTRE }}
                  radius={index === selected ? CENTRE : OUTER}
                  innerRadius={INNER}
                  cornerRadius={4}
                  style={
                    { fill: data.color, fillOpacity: selected < 0 || index === selected ? 1 : 0.3 } as object
                  }
                />
              ))}
            </Svg>
          </Reveal>
        </View>
      </GestureDetector>
      <View style={styles.hole}>{children}</View>
    </View>
  );
}

const HOLE = 2 * INNER - 16;

const styles = StyleSheet.create({
  donut: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  hole: { position: 'absolute', width: HOLE, height: HOLE, borderRadius: HOLE / 2, justifyContent: 'center' },
});
