import { namesakeOf, namesakeProblem } from '@cashflow/core/ledgers/categories';
import { seedFor, type CategorySeed } from '@cashflow/core/ledgers/categorySets';
import { purposeOf } from '@cashflow/core/merchants/placing';
import type { Category, Direction } from '@cashflow/core/model/rows';
import { writableSchemas } from '@cashflow/core/model/writable';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import { categoryCalled, leastUsedColor } from '@cashflow/core/sorting/newCategory';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { Sheet } from '@/components/ui/Sheet';

const IDEAS: Record<Direction, Purpose[]> = {
  expense: [
    'children',
    'pets',
    'gifts',
    'charity',
    'education',
    'personal_care',
    'car',
    'repairs',
    'loan',
    'tax',
  ],
  income: ['pay', 'interest', 'benefits', 'client_work', 'sales', 'contributions'],
};

interface Props {
  open: boolean;
  onClose: () => void;
  kind: Direction;
  categories: readonly Category[];
  onCreate: (seed: CategorySeed) => void;
}

export function NewCategorySheet({ open, ...form }: Props): ReactNode {
  return (
    <Sheet open={open} onClose={form.onClose} title="New category">
      <NameForm {...form} />
    </Sheet>
  );
}

function NameForm({ kind, categories, onClose, onCreate }: Omit<Props, 'open'>): ReactNode {
  const rule = writableSchemas.category.pick({ name: true }).superRefine(({ name }, context) => {
    const message = namesakeProblem(categories, { name, kind });
    if (message) context.addIssue({ code: 'custom', path: ['name'], message });
  });
  const { control, handleSubmit } = useZodForm(rule, { name: '' });
  const held = categories.map(purposeOf);
  const ideas = IDEAS[kind]
    .filter((purpose) => !held.includes(purpose))
    .map((purpose) => seedFor(purpose, leastUsedColor(categories)))
    .filter((seed) => !namesakeOf(categories, seed));

  function create(seed: CategorySeed): void {
    onClose();
    onCreate(seed);
  }
  const submit = (): void =>
    void handleSubmit(({ name }) => create(categoryCalled(name, kind, categories)))();

  return (
    <>
      <ChipRow wrap>
        {ideas.map((seed) => (
          <Chip key={seed.name} icon={seed.icon} label={seed.name} onPress={() => create(seed)} />
        ))}
      </ChipRow>
      <Group>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder={ideas.length > 0 ? 'Or type your own' : 'Name the category'}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      </Group>
      <Button label="Add and file" onPress={submit} />
    </>
  );
}
