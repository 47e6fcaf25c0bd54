import { countOf } from '@cashflow/core/text/plural';
import { moversOf } from '@cashflow/core/trends/breakdown';
import { tallyOf } from '@cashflow/core/trends/points';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { moneyLabel } from '@/lib/locale/money';
import { openCategory, openFigure } from '@/lib/trends/links';
import { changeLabel, changeTone } from '@/lib/trends/wording';
import type { TypedSectionProps } from './OverviewSections';
import { SplitRow } from './SplitRow';

export function MoversSection({ ledger: { id, currency }, overview, type }: TypedSectionProps): ReactNode {
  const lookOf = useCategoryLook(id);
  const { choice, range, timeline, totals } = overview;
  const [elapsed] = totals.elapsed;
  const movers =
    elapsed &&
    moversOf(
      elapsed.totals,
      totals.earlier.map((earlier) => earlier.totals),
      type,
    );
  if (!movers || (movers.length === 0 && tallyOf(elapsed.totals, { type }).count === 0)) return null;
  const unit =
    choice.kind === 'week' || choice.kind === 'month' || choice.kind === 'year' ? choice.kind : 'period';
  const sameDays = range.end >= timeline.today ? ', up to the same day' : '';
  return (
    <>
      <SectionHeading title="Against the usual" />
      <Group>
        {movers.length === 0 && (
          <Row icon="check" title="Nothing stands out" subtitle="Every category is near its usual." />
        )}
        {movers.map(({ categoryId, amountMinor, change }) => {
          const look = lookOf(categoryId);
          const subject = { type, categoryId };
          const figure = moneyLabel(amountMinor, currency);
          const difference = { ...change, percent: null };
          const usually = `Usually ${moneyLabel(change.beforeMinor, currency)}`;
          return (
            <SplitRow
              key={categoryId}
              look={look}
              trend={{
                label: `${look.name}, ${usually}`,
                onPress: () => openCategory(subject, range, timeline.today),
              }}
              transactions={{
                label: `${look.name}, now ${figure}, ${changeLabel(difference, currency)}`,
                onPress: () => openFigure(elapsed.range, subject),
              }}
              figure={figure}
              underFigure={
                <Text variant="label" tabular tone={changeTone(difference, type)}>
                  {changeLabel(difference, currency)}
                </Text>
              }
            >
              <Text variant="caption" tone="muted">
                {usually}
              </Text>
            </SplitRow>
          );
        })}
      </Group>
      <Note>
        Usual is the median of the {countOf(totals.earlier.length, unit)} before{sameDays}.
      </Note>
    </>
  );
}
