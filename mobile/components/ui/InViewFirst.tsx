import {
  Children,
  createContext,
  startTransition,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Dimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { atRest } from '@/lib/navigation/rest';
import { SECTION } from '@/lib/theme/tokens';
import { Skeleton } from './Skeleton';
import { UnseenSpace } from './UnseenSpace';

/** Whether the screen or sheet has been scrolled away from its top. */
export const ScrolledContext = createContext(false);

export interface Fold {
  /** The height of what comes before these children. An estimate on the low side serves. */
  after: number;
  /** The least height of each child. Without it, they are in view together or not at all. */
  each?: number;
  /** The height of what covers the bottom of the window. */
  footer?: number;
}

/** Draws the children that start inside the window. The others follow, and catch up, on a scroll or a pause. */
export function InViewFirst({ after, each, footer = 0, children }: PropsWithChildren<Fold>): ReactNode {
  // Read once, since a browser's keyboard shrinks the window.
  const [bottom] = useState(() => Dimensions.get('window').height - footer);
  const room = bottom - useSafeAreaInsets().top - after;
  if (each === undefined)
    return room > SECTION.sliver ? children : <OutOfView bottom={bottom}>{children}</OutOfView>;
  const all = Children.toArray(children);
  const inView = Math.max(0, Math.ceil(room / each));
  return (
    <>
      {all.slice(0, inView)}
      {all.length > inView && <OutOfView bottom={bottom}>{all.slice(inView)}</OutOfView>}
    </>
  );
}

function OutOfView({ bottom, children }: PropsWithChildren<{ bottom: number }>): ReactNode {
  const [wasMisjudged, setMisjudged] = useState(false);
  const mayBeSeen = use(ScrolledContext) || wasMisjudged;
  const [drawn, setDrawn] = useState<PropsWithChildren>();
  useEffect(() => {
    const draw = (): void => startTransition(() => setDrawn({ children }));
    return mayBeSeen ? draw() : atRest(draw);
  }, [children, mayBeSeen]);

  if (drawn) return drawn.children;
  if (mayBeSeen) return <Skeleton height={SECTION.height} />;
  return <UnseenSpace bottom={bottom} onSeen={() => setMisjudged(true)} />;
}
