import { useLayoutEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPACE } from '@/lib/theme/tokens';

interface Props {
  count: number;
  page: number;
  onPage: (page: number) => void;
  /** `swiping` is true until a swipe has settled, so that its release is not taken for a tap. */
  children: (page: number, swiping: boolean) => ReactNode;
}

const SETTLE = { duration: 260, easing: Easing.out(Easing.cubic) };
/** A flick counts for the distance that it would cover in this time. */
const FLICK_SECONDS = 0.2;
const TURN_FROM = 0.25;
const END_RESISTANCE = 0.25;

/**
 * Full-width pages that turn with a swipe. Unlike a paging scroll view it only follows `page`,
 * so a resize or a hidden screen can never turn it. Neighbours are drawn only during a swipe.
 */
export function Pager({ count, page, onPage, children }: Props): ReactNode {
  const [width, setWidth] = useState(1);
  const [swiping, setSwiping] = useState(false);
  const position = useSharedValue(page);
  const lastPage = useRef(page);

  useLayoutEffect(() => {
    const isNeighbour = Math.abs(page - lastPage.current) === 1;
    lastPage.current = page;
    if (!swiping) position.set(isNeighbour ? withTiming(page, SETTLE) : page);
  }, [page, position, swiping]);

  const within = (place: number): number => Math.min(count - 1, Math.max(0, place));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-12, 12])
    .failOffsetY([-12, 12])
    .onStart(() => setSwiping(true))
    .onUpdate(({ translationX }) => {
      const pulled = page - translationX / width;
      position.set(within(pulled) + (pulled - within(pulled)) * END_RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }) => {
      const travel = -(translationX + velocityX * FLICK_SECONDS) / width;
      const target = within(Math.abs(travel) > TURN_FROM ? page + Math.sign(travel) : page);
      position.set(
        withTiming(target, SETTLE, (finished) => {
          if (finished) scheduleOnRN(setSwiping, false);
        }),
      );
      if (target !== page) onPage(target);
    });

  const drawn = swiping ? [page - 1, page, page + 1].filter((place) => place === within(place)) : [page];
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.window}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        {drawn.map((place) => (
          <Page key={place} place={place} current={place === page} position={position} width={width}>
            {children(place, swiping)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageProps extends PropsWithChildren {
  place: number;
  current: boolean;
  position: SharedValue<number>;
  width: number;
}

function Page({ place, current, position, width, children }: PageProps): ReactNode {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: (place - position.get()) * width }] }));
  return (
    <Animated.View aria-hidden={!current} style={[styles.page, !current && StyleSheet.absoluteFill, slide]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  window: { marginHorizontal: -SPACE.screen, overflow: 'hidden' },
  page: { alignItems: 'center', paddingHorizontal: SPACE.screen },
});
