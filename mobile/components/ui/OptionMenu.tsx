import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { RADIUS } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { optionRow, OptionSheet, type OptionsProps } from './OptionSheet';
import { Overlay } from './Overlay';

const ANCHOR = <View style={{ height: 1 }} />;

/** Picks one of a few short options, under its parent. */
export function OptionMenu<T extends string>(props: OptionsProps<T>): ReactNode {
  const close = useLatestCallback(props.onClose);
  // A menu wide enough for large text would hang off the edge of the screen.
  if (hasLargeText()) return <OptionSheet {...props} />;
  // A closed menu of Paper's takes the focus as it mounts.
  if (!props.open) return null;
  return (
    <View style={styles.edge}>
      <Menu visible anchor={ANCHOR} onDismiss={close} contentStyle={styles.menu}>
        <Overlay open onDismiss={close} label={props.title}>
          {props.options.map((option) => optionRow(option, props))}
        </Overlay>
      </Menu>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  menu: { width: 180, borderRadius: RADIUS, paddingVertical: 12 },
});
