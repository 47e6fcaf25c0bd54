import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { SECTION } from '@/lib/theme/tokens';

/** `bottom` is where the part of the window that can show it ends. */
export type UnseenProps = { bottom: number; onSeen: () => void };

/** Stands in for content that is thought to be out of view, and says when that is not so. */
export function UnseenSpace({ bottom, onSeen }: UnseenProps): ReactNode {
  const view = useRef<View>(null);
  const check = (): void => view.current?.measureInWindow((_, y) => y < bottom - SECTION.sliver && onSeen());
  return <View ref={view} aria-busy onLayout={check} style={{ height: SECTION.height }} />;
}
