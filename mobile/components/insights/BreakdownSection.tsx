import { countOf } from '@cashflow/core/text/plural';
import { breakdownOf, type CategoryShare } from '@cashflow/core/trends/breakdown';
import { totalsOf } from '@cashflow/core/trends/overview';
import { tallyOf } from '@cashflow/core/trends/points';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Donut } from '@/components/charts/Donut';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Group';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { moneyLabel } from '@/lib/locale/money';
import { SPACE } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { openCategory, openFigure } from '@/lib/trends/links';
import { spanLabel, TYPE_NAMES } from '@/lib/trends/wording';
import type { TypedSectionProps } from './OverviewSections';
import { shareLabel, ShareRow } from './ShareRow';

const FIRST_ROWS = 6;

export function BreakdownSection(props: TypedSectionProps): ReactNode {
  const { overview, type } = props;
  const [showsAll, setShowsAll] = useState(false);
  const shares = breakdownOf(totalsOf(overview.totals.whole), type);
  const slices = shares.filter(({ percent }) => percent !== null);
  const hasDonut = slices.length > 0 && !hasLargeText();
  const shown = showsAll || shares.length <= FIRST_ROWS + 2 ? shares : shares.slice(0, FIRST_ROWS);
  return (
    <>
      <SectionHeading title="By category" />
      <Card flush>
        {shares.length === 0 && (
          <Empty
            icon="chart-donut"
            title={`No ${TYPE_NAMES[type].toLowerCase()} in this period`}
            message={overview.choice.kind === 'all' ? undefined : 'Choose another period, or a longer one.'}
          />
        )}
        {hasDonut && (
          <View style={styles.donut}>
            <ShareDonut {...props} shares={slices} />
          </View>
        )}
        {shown.map((share, index) => (
          <Fragment key={share.categoryId}>
            {(index > 0 || hasDonut) && <Divider />}
            <ShareRow {...props} share={share} />
          </Fragment>
        ))}
        {shown.length < shares.length && (
          <>
            <Divider />
            <Button
              compact
              kind="text"
              label={`Show all ${shares.length} categories`}
              onPress={() => setShowsAll(true)}
            />
          </>
        )}
      </Card>
    </>
  );
}

function ShareDonut({
  ledger,
  overview,
  type,
  shares,
}: TypedSectionProps & { shares: CategoryShare[] }): ReactNode {
  const lookOf = useCategoryLook(ledger.id);
  const [touchedId, setTouchedId] = useState<string | null>();
  const { range, timeline, totals } = overview;
  const touched = shares.find(({ categoryId }) => categoryId === touchedId);
  const subject = touched ? { type, categoryId: touched.categoryId } : { type };
  const name = touched ? lookOf(touched.categoryId).name : TYPE_NAMES[type];
  const { amountMinor, count } = tallyOf(totalsOf(totals.whole), subject);
  const figure = moneyLabel(amountMinor, ledger.currency);
  const detail = touched ? shareLabel(touched) : countOf(count, 'transaction');

  function pressPart(index: number): void {
    const categoryId = shares[index]?.categoryId;
    if (categoryId === undefined || categoryId !== touchedId) return setTouchedId(categoryId);
    setTouchedId(undefined);
    openCategory({ type, categoryId }, range, timeline.today);
  }

  return (
    <Donut
      label={`${TYPE_NAMES[type]} by category, ${spanLabel(range, timeline.today)}`}
      parts={shares.map((share) => ({ value: share.amountMinor, color: lookOf(share.categoryId).color }))}
      selected={touched ? shares.indexOf(touched) : -1}
      onPressPart={pressPart}
    >
      <Touchable
        aria-label={`Total of ${name}, ${figure}, ${detail}`}
        onPress={() => openFigure(range, subject)}
      >
        <Text variant="label" tone="muted" align="center" numberOfLines={2}>
          {name}
        </Text>
        <Text variant={figure.length > 11 ? 'strong' : 'title'} weight="bold" tabular align="center">
          {figure}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {detail}
        </Text>
      </Touchable>
    </Donut>
  );
}

const styles = StyleSheet.create({ donut: { padding: SPACE.card } });
