import { LEDGER_TEMPLATES } from '@cashflow/core/ledgers/templates';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useNewLedger } from '@/hooks/useNewLedger';

const CATEGORIES_NAMED = 3;

/** Under the carousel's last page, where another ledger's figures would mislead. */
export function LedgerStarters(): ReactNode {
  const newLedger = useNewLedger();
  return (
    <Group>
      {Object.entries(LEDGER_TEMPLATES).map(([id, { name, icon, color, categories }]) => {
        const named = categories.slice(0, CATEGORIES_NAMED).map((category) => category.name);
        return (
          <Row
            key={id}
            title={name}
            subtitle={named.length > 0 ? `${named.join(', ')}…` : 'Your own categories'}
            icon={icon}
            iconColor={color}
            onPress={() => newLedger(id)}
          />
        );
      })}
    </Group>
  );
}
