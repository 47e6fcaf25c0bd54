import type { MoveRequest } from '@cashflow/core/ledgers/move';
import type { MovePreview, Pairing } from '@cashflow/core/ledgers/movePreview';
import type { Category, Ledger } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import type { ReactNode } from 'react';
import { OptionRow } from '@/components/forms/OptionField';
import { categoryOptions } from '@/components/forms/options';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRecords } from '@/hooks/useLedgers';

type Choices = Required<Pick<MoveRequest, 'categoryChoices' | 'dropUnmatchedTags'>>;

export const NO_CHOICES: Choices = { categoryChoices: new Map(), dropUnmatchedTags: false };

interface Props {
  preview: MovePreview;
  to: Ledger;
  choices: Choices;
  onChange: (choices: Choices) => void;
}

/** The choice to keep the category's name: it is added, or its archived namesake is used. */
const BY_NAME = 'byName';
const namesOf = (pairings: readonly Pairing<{ name: string }>[]): string =>
  pairings.map(({ source }) => source.name).join(', ');

/** What the other ledger already has, and a choice for each category or tag that it lacks or has archived. */
export function MoveMatches({ preview, to, choices, onChange }: Props): ReactNode {
  const theirs = useRecords(to.id, 'category');
  const archived = preview.categories.filter(({ match }) => match?.archived);
  const matched = [...preview.categories.filter(({ match }) => !match?.archived), ...preview.tags].filter(
    ({ match }) => match,
  );
  const strayCategories = preview.categories.filter(({ match }) => !match);
  const strayTags = preview.tags.filter(({ match }) => !match);

  function choiceFor({ source, match, count }: Pairing<Category>): ReactNode {
    const { id, name, kind, icon, color } = source;
    const chosen = choices.categoryChoices.get(id);
    return (
      <OptionRow<string | null>
        key={id}
        label={`${name} · ${countOf(count, 'transaction')}`}
        value={chosen === undefined ? BY_NAME : chosen}
        options={[
          {
            value: BY_NAME,
            label: match ? `${match.name} (archived)` : `Add it to ${to.name}`,
            icon,
            iconColor: color,
          },
          ...categoryOptions(theirs.filter((category) => category.kind === kind && !category.archived)),
          { value: null, label: 'Uncategorised', icon: 'help' },
        ]}
        onChange={(value) => {
          const categoryChoices = new Map(choices.categoryChoices).set(id, value);
          if (value === BY_NAME) categoryChoices.delete(id);
          onChange({ ...choices, categoryChoices });
        }}
      />
    );
  }

  return (
    <>
      {matched.length > 0 && (
        <Group>
          <Row icon="check-circle-outline" title="Matched by name" subtitle={namesOf(matched)} />
        </Group>
      )}
      {archived.length > 0 && (
        <>
          <SectionHeading title={`Archived in ${to.name}`} />
          <Group>{archived.map(choiceFor)}</Group>
        </>
      )}
      {strayCategories.length + strayTags.length > 0 && (
        <>
          <SectionHeading title={`Not in ${to.name}`} />
          <Group>
            {strayCategories.map(choiceFor)}
            {strayTags.length > 0 && (
              <SwitchRow
                title={strayTags.length === 1 ? 'Add this tag' : 'Add these tags'}
                subtitle={namesOf(strayTags)}
                value={!choices.dropUnmatchedTags}
                onChange={(keep) => onChange({ ...choices, dropUnmatchedTags: !keep })}
              />
            )}
          </Group>
        </>
      )}
    </>
  );
}
