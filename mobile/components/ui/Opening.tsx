import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from './Screen';
import { Loading } from './States';

/** Most records are read sooner, and drawing a screen that is replaced at once would only delay them. */
const BLANK_MS = 300;

/** Stands in for a screen that needs its record before it can draw anything. */
export function Opening({ title }: { title: string }): ReactNode {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), BLANK_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow) return <View aria-busy />;
  return (
    <Screen title={title}>
      <Loading />
    </Screen>
  );
}
