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
import { Dimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { atRest } from '@/lib/navigation/rest';
import { Skeleton } from './Skeleton';

/** Whether the screen or sheet has been scrolled away from its top. */
export const ScrolledContext = createContext(false);

/** So little of a section is only the space above it, or its heading. */
const SLIVER = 48;
const PLACEHOLDER_HEIGHT = 240;

export interface Fold {
  /** The least height that the rest of the screen takes above these children, and in its footer. */
  after: number;
  /** The least height of each child. Without it, they are in view together or not at all. */
  each?: number;
}

/** Draws the children that start inside the window. The others follow, and catch up, on a scroll or a pause. */
export function InViewFirst({ after, each, children }: PropsWithChildren<Fold>): ReactNode {
  // Read once, since a browser's keyboard shrinks the window.
  const [height] = useState(() => Dimensions.get('window').height);
  const room = height - useSafeAreaInsets().top - after;
  if (each === undefined) return room > SLIVER ? children : <OutOfView>{children}</OutOfView>;
  const all = Children.toArray(children);
  const inView = Math.max(0, Math.ceil(room / each));
  return (
    <>
      {all.slice(0, inView)}
      {all.length > inView && <OutOfView>{all.slice(inView)}</OutOfView>}
    </>
  );
}

function OutOfView({ children }: PropsWithChildren): ReactNode {
  const scrolled = use(ScrolledContext);
  const [drawn, setDrawn] = useState<{ children: ReactNode }>();
  useEffect(() => {
    const draw = (): void => startTransition(() => setDrawn({ children }));
    return scrolled ? draw() : atRest(draw);
  }, [children, scrolled]);
  if (drawn) return drawn.children;
  return scrolled ? (
    <Skeleton height={PLACEHOLDER_HEIGHT} />
  ) : (
    <View aria-busy style={{ height: PLACEHOLDER_HEIGHT }} />
  );
}
