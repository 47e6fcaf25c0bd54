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
  past: Pick<PastImport, 'id' | 'fileName' | 'added' | 'joined'>;
  label: string;
  onUndone?: () => void;
}

function undoMessage({ fileName, added, joined }: Props['past']): string {
  return [
    added > 0 &&
      `This removes the ${countOf(added, 'transaction')} from ${shortFileName(fileName)}, with any edits made since, unless another file holds them too.`,
    joined > 0 && `What you typed stays, without the bank’s text.`,
    'You can import the file again.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function UndoButton({ ledgerId, past, label, onUndone }: Props): ReactNode {
  const { mutateAsync, isPending } = useUndoImport(ledgerId);
  async function undo(): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'Undo this import?',
      message: undoMessage(past),
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!confirmed) return;
    const { removed } = await mutateAsync(past.id);
    showToast(removed > 0 ? `${countOf(removed, 'transaction')} removed` : 'Import undone');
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
