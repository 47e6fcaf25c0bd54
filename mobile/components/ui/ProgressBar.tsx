import type { ReactNode } from 'react';
import { View } from 'react-native';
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
  const filled = fraction > 0 ? clamped(Math.max(LEAST_SHOWN, fraction)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clamped(fraction) * 100)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${filled * 100}%` }, !!color && { backgroundColor: color }]} />
      {marker !== undefined && <View style={[styles.marker, { left: `${clamped(marker) * 100}%` }]} />}
    </View>
  );
}

const useStyles = themedStyles(({ text, fill, accent }) => ({
  track: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: fill },
  fill: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: accent },
  marker: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, backgroundColor: text },
}));
