import type { PastImport } from '@cashflow/core/statements/replies';
import { countOf } from '@cashflow/core/text/plural';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showError, showToast } from '@/lib/feedback/toast';
import { shortFileName } from '@/lib/statements/fileName';
import { useUndoImport } from './useStatements';

interface Props {
  ledgerId: string;
  past: Pick<PastImport, 'id' | 'fileName' | 'added'>;
  label: string;
  onUndone?: () => void;
}

export function UndoButton({ ledgerId, past, label, onUndone }: Props): ReactNode {
  const { mutateAsync, isPending } = useUndoImport(ledgerId);
  async function undo(): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'Undo this import?',
      message: `This removes the ${countOf(past.added, 'transaction')} from ${shortFileName(past.fileName)}, with any edits made since. You can import the file again.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!confirmed) return;
    const { removed } = await mutateAsync(past.id);
    showToast(`${countOf(removed, 'transaction')} removed`);
    onUndone?.();
  }
  return (
    <Button
      compact
      kind="text"
      label={label}
      aria-label={`Undo import of ${past.fileName}`}
      busy={isPending}
      onPress={() => void undo().catch(showError)}
    />
  );
}
