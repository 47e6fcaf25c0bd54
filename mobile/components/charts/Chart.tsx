import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { focusOf, isEmpty, leadOf, type ChartModel } from '@/lib/charts/model';
import { SPACE } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { ChartTable } from './ChartTable';
import { Legend } from './Legend';
import { Plot } from './Plot';
import { Readout } from './Readout';

/** A chart with its readout and legend, or the same figures as a table. Put it in a `Card`. */
export function Chart({ model }: { model: ChartModel }): ReactNode {
  const [asTable, setAsTable] = useState(hasLargeText);
  // By title, so that a sync keeps the reader's place and another range does not.
  const [touchedTitle, setTouchedTitle] = useState<string>();
  // Some readouts wrap. Their room is kept while reading, so that the plot does not bounce under the finger.
  const headerHeight = useRef(0);
  const [minHeight, setMinHeight] = useState(0);
  const touched = model.slots.findIndex(({ title }) => title === touchedTitle);
  const selected = touched < 0 ? focusOf(model) : touched;
  const lead = leadOf(model);
  const legend = <Legend model={model} selected={selected} />;

  function read(slot: number | null): void {
    setTouchedTitle(slot === null ? undefined : model.slots[slot]?.title);
    setMinHeight(headerHeight.current);
  }

  if (model.whenEmpty && isEmpty(model)) {
    return (
      <Text tone="muted" align="center" style={styles.empty}>
        {model.whenEmpty}
      </Text>
    );
  }
  return (
    <View style={styles.chart}>
      <View
        onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}
        style={[styles.header, (asTable || !lead) && styles.oneLine, !asTable && { minHeight }]}
      >
        <View style={styles.readout}>
          {asTable ? (
            <Text variant="strong">{model.label}</Text>
          ) : (
            <Readout model={model} selected={selected} />
          )}
        </View>
        <TableToggle label={model.label} asTable={asTable} onChange={setAsTable} />
      </View>
      {asTable ? (
        <ChartTable model={model} />
      ) : (
        <>
          {!lead && legend}
          <Plot model={model} selected={selected} onSelect={read} />
          {lead && legend}
        </>
      )}
    </View>
  );
}

interface ToggleProps {
  label: string;
  asTable: boolean;
  onChange: (asTable: boolean) => void;
}

function TableToggle({ label, asTable, onChange }: ToggleProps): ReactNode {
  return (
    <View style={styles.toggle}>
      <IconButton
        icon={asTable ? 'chart-line' : 'table'}
        tone="muted"
        label={`${label}: show as a ${asTable ? 'chart' : 'table'}`}
        onPress={() => onChange(!asTable)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.tight },
  empty: { paddingVertical: 40 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  oneLine: { alignItems: 'center' },
  readout: { flex: 1 },
  toggle: { marginVertical: -10, marginRight: -10 },
});
