import { useIsFocused } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { InTabsContext } from '@/components/ui/ScreenFrame';
import { useDeviceState } from '@/hooks/useDevice';
import { ShownLedgerId } from '@/hooks/useLedgers';
import { atRest } from '@/lib/navigation/rest';

/** A hidden tab follows a switch of ledger later, so that it does not slow the screen in view. */
export function TabScene({ children }: PropsWithChildren): ReactNode {
  const currentId = useDeviceState(({ currentLedger }) => currentLedger?.id);
  const [shownId, setShownId] = useState(currentId);
  const isFocused = useIsFocused();
  const isBehind = shownId !== currentId;
  if (isFocused && isBehind) setShownId(currentId);
  useEffect(() => (isBehind ? atRest(() => setShownId(currentId)) : undefined), [isBehind, currentId]);
  return (
    <InTabsContext value>
      <ShownLedgerId value={shownId}>{children}</ShownLedgerId>
    </InTabsContext>
  );
}
