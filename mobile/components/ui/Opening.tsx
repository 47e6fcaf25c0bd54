import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLasted } from '@/hooks/useHasLasted';
import { Screen } from './Screen';
import { Loading } from './States';

/** Most records are read sooner, and drawing a screen that is replaced at once would only delay them. */
const BLANK_MS = 300;

/** Stands in for a screen that needs its record before it can draw anything. */
export function Opening({ title }: { title: string }): ReactNode {
  if (!useHasLasted(BLANK_MS)) return <View aria-busy />;
  return (
    <Screen title={title}>
      <Loading />
    </Screen>
  );
}
