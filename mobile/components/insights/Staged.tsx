import {
  Children,
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

/** Mounts its children one after another, each in a render of its own, so that what is on screen answers meanwhile. */
export function Staged({ children }: PropsWithChildren): ReactNode {
  const all = Children.toArray(children);
  const [count, setCount] = useState(0);
  const isDone = count >= all.length;
  useEffect(() => {
    if (isDone) return;
    const timer = setTimeout(() => startTransition(() => setCount(count + 1)));
    return () => clearTimeout(timer);
  }, [count, isDone]);
  return all.slice(0, count);
}
