import { memo, type ComponentType, type FunctionComponent } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Paper's buttons are slow to render, and a caller's new `onPress` is no reason to render one again. */
export function steady<P extends { onPress: () => void }>(Control: FunctionComponent<P>): ComponentType<P> {
  const Memoised: ComponentType<P> = memo(Control);
  return function Steady(props) {
    return <Memoised {...props} onPress={useLatestCallback(() => props.onPress())} />;
  };
}
