import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from '@/lib/feedback/action';
import { goBack } from '@/lib/navigation/goBack';
import { withAlpha } from '@/lib/theme/colors';
import { footerStrip, outlined } from '@/lib/theme/surfaces';
import { RADIUS, SPACE, TOUCH } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { themedStyles, useColors } from '@/lib/theme/useColors';
import { Fade } from './Fade';
import { Icon } from './Icon';
import { IconButton, type IconAction } from './IconButton';
import { ScrolledContext } from './InViewFirst';
import { Text } from './Text';

export interface FrameProps {
  title: string;
  /** In place of the back button, which every screen but a tab has. */
  leading?: IconAction;
  actions?: readonly (IconAction | false | null | undefined)[];
  /** Centred under the title: the ledger pill. */
  accessory?: ReactNode;
  /** The floating add button. */
  add?: Action | false;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
}

type ScrollProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle' | 'keyboardShouldPersistTaps'>;

interface Props extends FrameProps {
  /** Draws the scrolling part, which starts with `heading` and ends with `endSpace` left clear. */
  children: (parts: {
    scrollProps: ScrollProps;
    heading: ReactNode;
    endSpace: number;
    collapsed: boolean;
  }) => ReactNode;
}

export const InTabsContext = createContext(false);

const BAR_HEIGHT = 56;
const COLLAPSE_DISTANCE = 12;
const ADD_BUTTON_SIZE = 56;
const BACK: IconAction = { icon: 'arrow-left', label: 'Back', onPress: goBack };
const PLUS = (): ReactNode => <Icon name="plus" tone="onAccent" size={24} />;

/** The title scrolls and fades with the content, while the side actions stay and become round buttons. */
export function ScreenFrame(props: Props): ReactNode {
  const { title, leading, actions = [], accessory, add, footer, children } = props;
  const styles = useStyles();
  const { page } = useColors();
  const insets = useSafeAreaInsets();
  const inTabs = use(InTabsContext);
  const [collapsed, setCollapsed] = useState(false);
  // The backing behind the actions is not drawn until it is first needed.
  const [hasBacking, setHasBacking] = useState(false);
  if (collapsed && !hasBacking) setHasBacking(true);

  const start = leading ?? (inTabs ? undefined : BACK);
  const end = actions.filter((action) => !!action);
  const bottom = inTabs ? 0 : insets.bottom;
  const clearance = SPACE.screen + (footer ? 0 : bottom);
  const endSpace = clearance + (add ? ADD_BUTTON_SIZE + SPACE.screen : 0);
  const scrollProps: ScrollProps = {
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      // A browser reports a screen that it has hidden as scrolled to the top.
      if (layoutMeasurement?.height !== 0) setCollapsed(contentOffset.y > COLLAPSE_DISTANCE);
    },
  };
  const barButton = (action: IconAction): ReactNode => (
    <View key={action.label}>
      <Fade shown={collapsed} style={styles.disc} />
      <IconButton {...action} />
    </View>
  );
  const heading = (
    <View style={{ paddingTop: insets.top }}>
      <Fade
        shown={!collapsed}
        style={[styles.title, { marginHorizontal: Math.max(1, end.length) * TOUCH - 4 }]}
      >
        <Text variant={hasLargeText() ? 'strong' : 'title'} weight="bold" role="heading" align="center">
          {title}
        </Text>
      </Fade>
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.bar, { paddingTop: insets.top, height: insets.top + BAR_HEIGHT }]}>
        <Fade testID="header-backing" shown={collapsed} style={styles.scrim}>
          {hasBacking && (
            <LinearGradient
              colors={[page, withAlpha(page, 0.9), withAlpha(page, 0)]}
              locations={[0, 0.6, 1]}
              style={styles.fill}
            />
          )}
        </Fade>
        <View>{start && barButton(start)}</View>
        <View style={styles.actions}>{end.map(barButton)}</View>
      </View>
      <View style={styles.fill}>
        <ScrolledContext value={collapsed}>
          {children({ scrollProps, heading, endSpace, collapsed })}
        </ScrolledContext>
        {add && (
          <FAB
            icon={PLUS}
            animated={false}
            accessibilityLabel={add.label}
            onPress={() => add.onPress()}
            style={[styles.add, { bottom: clearance }]}
          />
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, SPACE.between) }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.tight,
    pointerEvents: 'box-none',
  },
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  actions: { flexDirection: 'row' },
  disc: { ...outlined(colors), position: 'absolute', inset: 2, borderRadius: RADIUS },
  title: { minHeight: BAR_HEIGHT, justifyContent: 'center', paddingVertical: SPACE.tight },
  accessory: { minHeight: TOUCH, alignItems: 'center', justifyContent: 'center', marginTop: -SPACE.tight },
  // Centred, because amounts stand at the right edge of every list.
  add: { position: 'absolute', alignSelf: 'center', borderRadius: RADIUS, backgroundColor: colors.accent },
  footer: footerStrip(colors),
}));
