import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '@/lib/theme/tokens';
import { ScreenFrame, type FrameProps } from './ScreenFrame';

interface Props extends FrameProps, PropsWithChildren {
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling screen. It pads its children and spaces them evenly. */
export function Screen({ children, scrollRef, ...frame }: Props): ReactNode {
  return (
    <ScreenFrame {...frame}>
      {({ scrollProps, heading, endSpace }) => (
        <ScrollView
          {...scrollProps}
          ref={scrollRef}
          contentContainerStyle={[styles.content, { paddingBottom: endSpace }]}
        >
          {heading}
          {children}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.screen, gap: SPACE.between },
});
