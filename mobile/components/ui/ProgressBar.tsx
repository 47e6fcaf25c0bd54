import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useColors } from '@/lib/theme/useColors';

interface Props {
  label: string;
  /** 1 fills the bar. */
  fraction: number;
  color?: string;
  /** A tick at this fraction, such as where an even pace would be. */
  marker?: number;
}

const HEIGHT = 8;
const percentOf = (fraction: number): number => Math.min(100, Math.max(0, fraction * 100));

export function ProgressBar({ label, fraction, color, marker }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percent = percentOf(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      {percent > 0 && (
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? colors.accent }]} />
      )}
      {marker !== undefined && <View style={[styles.marker, { left: `${percentOf(marker)}%` }]} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: colors.fill },
  bar: { height: HEIGHT, minWidth: HEIGHT, borderRadius: HEIGHT / 2 },
  marker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
