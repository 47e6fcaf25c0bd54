import type { DateRange } from '@cashflow/core/calendar/dates';
import { roomAround, type PeriodChoice } from '@cashflow/core/trends/periods';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { OptionMenu } from '@/components/ui/OptionMenu';
import { Stepper } from '@/components/ui/Stepper';
import { spanLabel } from '@/lib/trends/wording';
import { CustomRangeSheet } from './CustomRangeSheet';
import type { Overview } from './useOverview';

type Kind = PeriodChoice['kind'];

const NAMES: Record<Kind, string> = {
  week: 'Week',
  month: 'Month',
  year: 'Year',
  '3months': '3 months',
  '6months': '6 months',
  '12months': '12 months',
  all: 'All time',
  custom: 'Custom',
};
const ON_CHIPS: Kind[] = ['week', 'month', 'year'];
const IN_MENU: Kind[] = ['3months', '6months', '12months', 'all', 'custom'];

interface ChipsProps {
  choice: PeriodChoice;
  /** Where a custom range starts from. */
  shown?: DateRange;
  onChange: (choice: PeriodChoice) => void;
}

export function PeriodChips({ choice, shown, onChange }: ChipsProps): ReactNode {
  const [sheet, setSheet] = useState<'menu' | 'custom' | null>(null);
  const choose = (kind: Kind): void => (kind === 'custom' ? setSheet(kind) : onChange({ kind, steps: 0 }));
  const inMenu = IN_MENU.includes(choice.kind);
  return (
    <View style={styles.chips}>
      {ON_CHIPS.map((kind) => (
        <Chip key={kind} label={NAMES[kind]} selected={kind === choice.kind} onPress={() => choose(kind)} />
      ))}
      <View>
        <Chip
          role="button"
          label="More"
          aria-label={inMenu ? `More periods, ${NAMES[choice.kind]}` : 'More periods'}
          trailingIcon="chevron-down"
          selected={inMenu}
          onPress={() => setSheet('menu')}
        />
        <OptionMenu
          open={sheet === 'menu'}
          onClose={() => setSheet(null)}
          title="Period"
          options={IN_MENU.map((value) => ({ value, label: NAMES[value] }))}
          value={choice.kind}
          onChange={choose}
        />
      </View>
      {shown && (
        <CustomRangeSheet
          open={sheet === 'custom'}
          initial={shown}
          onClose={() => setSheet(null)}
          onChoose={(range) => onChange({ kind: 'custom', steps: 0, range })}
        />
      )}
    </View>
  );
}

interface StepperProps {
  overview: Pick<Overview, 'choice' | 'range' | 'timeline'>;
  onStep: (by: number) => void;
}

export function PeriodStepper({ overview: { choice, range, timeline }, onStep }: StepperProps): ReactNode {
  const room = choice.kind === 'all' ? null : roomAround(range, timeline);
  return (
    <Stepper
      label={spanLabel(range, timeline.today)}
      caption={IN_MENU.includes(choice.kind) ? NAMES[choice.kind] : undefined}
      onPrevious={room?.earlier ? () => onStep(-1) : undefined}
      onNext={room?.later ? () => onStep(1) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 4,
    marginBottom: -8,
    marginHorizontal: -8,
  },
});
