import { countOf } from '@cashflow/core/text/plural';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { instantLabel } from '@/lib/locale/dates';
import { shortFileName } from '@/lib/statements/fileName';
import { UndoButton } from './UndoButton';
import { usePastImports } from './useStatements';

export function PastImports({ ledgerId }: { ledgerId: string }): ReactNode {
  const imports = usePastImports(ledgerId);
  if (imports.length === 0) return null;
  return (
    <>
      <SectionHeading title="Past imports" />
      <Group>
        {imports.map((past) => (
          <Row
            key={past.id}
            title={shortFileName(past.fileName)}
            subtitle={`${countOf(past.added + past.joined, 'transaction')} · ${instantLabel(past.createdAt)}`}
            value={<UndoButton ledgerId={ledgerId} past={past} label="Undo" />}
          />
        ))}
      </Group>
    </>
  );
}
