import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { figureOf, leadOf, type ChartModel, type Slot } from '@/lib/charts/model';

/** The slot being read. It stays above the chart, where a finger never covers it. */
export function Readout({ model, selected }: { model: ChartModel; selected: number }): ReactNode {
  const slot = model.slots[selected];
  const lead = leadOf(model);
  if (!slot) return null;
  if (!lead) {
    return <Text variant="strong">{[slot.title, slot.note].filter(Boolean).join(' · ')}</Text>;
  }

  const value = lead.values[selected] ?? null;
  const figure = figureOf(value, model.currency);
  const onOpen = value === null ? undefined : lead.onOpen;
  const content = (
    <>
      <Text variant="label" tone="muted">
        {slot.title}
      </Text>
      <View style={styles.line}>
        <Text variant="figure" tabular style={styles.shrinking}>
          {figure}
        </Text>
        {onOpen && <Icon name="chevron-right" size={20} tone="muted" />}
      </View>
      <SlotNote slot={slot} />
    </>
  );
  if (!onOpen) return <View>{content}</View>;
  return (
    <Touchable aria-label={[slot.title, figure, slot.note].join(', ')} onPress={() => onOpen(selected)}>
      {content}
    </Touchable>
  );
}

export function SlotNote({ slot: { note, over } }: { slot: Slot }): ReactNode {
  if (!note) return null;
  return (
    <Text variant="caption" tone={over ? 'expense' : 'muted'}>
      {over ? `▲ ${note}` : note}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  shrinking: { flexShrink: 1 },
});
