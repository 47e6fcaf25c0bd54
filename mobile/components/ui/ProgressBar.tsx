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
  /** Draws a plain view. Paper's bar measures itself and renders three times. */
  inList?: boolean;
}

/** The least of the bar that is filled when anything is, so that a small share still shows. */
const LEAST_SHOWN = 0.025;
const clamped = (fraction: number): number => Math.min(1, Math.max(0, fraction));

export function ProgressBar({ label, fraction, color, marker, inList }: Props): ReactNode {
  const { bar, track, fill, tick } = useStyles();
  const filled = fraction > 0 ? clamped(Math.max(LEAST_SHOWN, fraction)) : 0;
  const percent = Math.round(clamped(fraction) * 100);
  const range = { 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': percent };
  return (
    <View accessible role="progressbar" aria-label={label} {...range} style={[bar, track]}>
      {inList ? (
        <View style={[bar, fill, { width: `${filled * 100}%` }, !!color && { backgroundColor: color }]} />
      ) : (
        <PaperProgressBar
          aria-hidden
          {...range}
          progress={filled}
          color={color}
          style={bar}
          fillStyle={bar}
        />
      )}
      {marker !== undefined && <View style={[tick, { left: `${clamped(marker) * 100}%` }]} />}
    </View>
  );
}

const useStyles = themedStyles(({ text, fill, accent }) => ({
  bar: { height: 8, borderRadius: 4 },
  track: { backgroundColor: fill },
  fill: { backgroundColor: accent },
  tick: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, backgroundColor: text },
}));
