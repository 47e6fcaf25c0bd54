import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { themedStyles } from '@/lib/theme/useColors';

interface Props {
  label: string;
  /** 1 fills the bar. */
  fraction: number;
  color?: string;
  /** A tick at this fraction, such as where an even pace would be. */
  marker?: number;
}

const HEIGHT = 8;
/** The least of the bar that is filled when anything is, so that a small share still shows. */
const LEAST_SHOWN = 0.025;
const clamped = (fraction: number): number => Math.min(1, Math.max(0, fraction));

export function ProgressBar({ label, fraction, color, marker }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        aria-busy={false}
        aria-valuenow={Math.round(clamped(fraction) * 100)}
        progress={fraction > 0 ? clamped(Math.max(LEAST_SHOWN, fraction)) : 0}
        color={color}
        style={styles.bar}
        fillStyle={styles.bar}
      />
      {marker !== undefined && <View style={[styles.marker, { left: `${clamped(marker) * 100}%` }]} />}
    </View>
  );
}

const useStyles = themedStyles(({ text }) => ({
  bar: { height: HEIGHT, borderRadius: HEIGHT / 2 },
  marker: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, backgroundColor: text },
}));
