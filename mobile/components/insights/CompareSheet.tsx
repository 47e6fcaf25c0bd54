import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { CategoryLook } from '@/hooks/useCategoryLook';

type Id = string | null;

interface Props {
  open: boolean;
  onClose: () => void;
  offered: readonly { id: Id; look: CategoryLook }[];
  chosen: Id[];
  most: number;
  onChange: (chosen: Id[]) => void;
}

export function CompareSheet({ open, onClose, offered, chosen, most, onChange }: Props): ReactNode {
  // The chart needs a line, but the list may be cleared on the way to another choice.
  const [draft, setDraft] = useState<Id[] | null>(null);
  const ticked = draft ?? chosen;

  function finish(): void {
    if (draft?.length) onChange(draft);
    setDraft(null);
    onClose();
  }

  return (
    <Sheet
      open={open}
      onClose={finish}
      title={`Compare up to ${most}`}
      footer={<Button label="Done" onPress={finish} />}
    >
      <Group>
        {offered.map(({ id, look }) => {
          const isTicked = ticked.includes(id);
          return (
            <Row
              key={id}
              role="checkbox"
              aria-checked={isTicked}
              title={look.name}
              icon={look.icon}
              iconColor={look.color}
              disabled={!isTicked && ticked.length >= most}
              trailing={
                <Icon
                  name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  tone={isTicked ? 'accent' : 'muted'}
                />
              }
              onPress={() => setDraft(isTicked ? ticked.filter((other) => other !== id) : [...ticked, id])}
            />
          );
        })}
      </Group>
    </Sheet>
  );
}
