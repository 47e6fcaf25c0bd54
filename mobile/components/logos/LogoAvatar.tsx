import type { Category } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, IconCircle } from '@/components/ui/Icon';
import { useDevice } from '@/hooks/useDevice';
import { useLogoStates, useShowsLogos } from '@/hooks/useMerchants';
import { withAlpha } from '@/lib/theme/colors';
import { themedStyles } from '@/lib/theme/useColors';
import { Initials } from './Initials';
import { LogoImage } from './LogoImage';

interface Props {
  ledgerId: string;
  /** A `/logos/` path of our own server. */
  logoUrl: string | null;
  /** Shown until the logo has loaded, and when there is none. */
  category: Pick<Category, 'icon'> & Partial<Pick<Category, 'color'>>;
  /** Its initials stand in for the category, while logos are on. */
  name?: string | null;
  /** Keeps the category in view as a badge on the logo. */
  badge?: boolean;
  size?: number;
}

/** The only place that loads a logo, so the ledger's switch holds on every screen. */
export function LogoAvatar({ ledgerId, logoUrl, category, name, badge, size = 40 }: Props): ReactNode {
  const styles = useStyles();
  const { api } = useDevice();
  const { store, noteLoaded, noteFailure } = useLogoStates();
  const showsLogos = useShowsLogos(ledgerId);
  const initialled = showsLogos && name;
  const address = showsLogos && logoUrl !== null ? api.url(logoUrl) : null;
  const state = useStore(store, ({ restored, logos }) =>
    address !== null && restored ? logos[address] : 'resting',
  );
  const isShown = state === 'loaded';
  const badgeSize = Math.round(10 + size / 4);
  return (
    <View
      aria-hidden
      testID={isShown ? 'merchant-logo' : initialled ? 'merchant-initials' : 'category-icon'}
      style={{ width: size, height: size }}
    >
      {!isShown && initialled ? <Initials name={initialled} size={size} /> : null}
      {!isShown && !initialled && <IconCircle icon={category.icon} color={category.color} size={size} />}
      {address !== null && state !== 'resting' && (
        <LogoImage
          address={address}
          size={size}
          onLoad={() => noteLoaded(address)}
          onError={() => noteFailure(address)}
        />
      )}
      {isShown && <View style={[StyleSheet.absoluteFill, styles.edge]} />}
      {isShown && badge && category.color ? (
        <View
          style={[styles.badge, { width: badgeSize, height: badgeSize, backgroundColor: category.color }]}
        >
          <Icon name={category.icon} size={Math.round(badgeSize * 0.55)} color="#FFFFFF" />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Parts a black logo from a dark card, and a pale one from a white card.
  edge: { borderRadius: 999, borderWidth: 1, borderColor: withAlpha(colors.text, 0.14) },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
