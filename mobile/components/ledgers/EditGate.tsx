import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { ReadOnlyNotice } from './ReadOnlyNotice';

interface Props<T> {
  title: string;
  /** What the screen edits. It is held from the first render, so that deleting it does not blank the screen. */
  subject: T | undefined;
  children: (subject: T) => ReactNode;
}

/** Stands in for a form that a link or a reload reached when there is nothing that may be edited. */
export function EditGate<T>({ title, subject, children }: Props<T>): ReactNode {
  const readOnly = useReadOnlyReason(useCurrentLedger());
  const [held, setHeld] = useState<T>();
  if (held === undefined && subject !== undefined && !readOnly) setHeld(subject);
  if (held !== undefined) return children(held);
  return (
    <Screen title={title}>
      <ReadOnlyNotice />
      <Empty
        icon="pencil-off-outline"
        title="Nothing to edit"
        message={readOnly ? 'This ledger is read-only.' : 'It was deleted, or belongs to another ledger.'}
      />
    </Screen>
  );
}
