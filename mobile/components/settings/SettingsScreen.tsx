import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { NotificationsRow } from '@/components/budgets/NotificationsRow';
import { ExportRows } from '@/components/export/ExportRows';
import { Group } from '@/components/ui/Group';
import { IconCircle } from '@/components/ui/Icon';
import { InViewFirst } from '@/components/ui/InViewFirst';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Segmented } from '@/components/ui/Segmented';
import { useDeviceState } from '@/hooks/useDevice';
import { useCurrentLedger, useUser, useReadOnlyReason } from '@/hooks/useLedgers';
import { useServerConfig } from '@/hooks/useServerQuery';
import { useSignOut } from '@/hooks/useSignOut';
import { setAppearance, useAppearance } from '@/lib/theme/appearance';
import { ErrorLogRow } from './ErrorLogRow';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const open = (path: string) => (): void => router.navigate(path);

export function SettingsScreen(): ReactNode {
  const user = useUser();
  const ledger = useCurrentLedger();
  const writable = useReadOnlyReason(ledger) === null;
  const signOut = useSignOut();
  const { appearance } = useAppearance();
  const unsynced = useDeviceState(({ queue }) => queue.length);
  // Plan, Bank connections and Accounts would each open with a spinner for it.
  useServerConfig();
  return (
    <Screen title="Settings">
      <Group>
        <Row
          leading={<IconCircle icon="account" />}
          title={user.displayName}
          subtitle={user.email ?? undefined}
          onPress={open('/profile')}
        />
        <Row
          icon="star-four-points-outline"
          title="Plan"
          value={user.isPro ? 'Pro' : 'Free'}
          onPress={open('/paywall')}
        />
        <Row icon="book-multiple-outline" title="All ledgers" onPress={open('/ledgers')} />
        <Row
          icon="cloud-sync-outline"
          title="Sync"
          value={unsynced > 0 ? `${unsynced.toLocaleString()} unsynced` : 'All sent'}
          onPress={open('/unsynced')}
        />
      </Group>

      <SectionHeading title={`Ledger: ${ledger.name}`} />
      <Group>
        <Row
          icon="tune-variant"
          title="Ledger settings"
          subtitle="Categories, tags, history and members"
          onPress={open('/ledger/settings')}
        />
        <Row icon="autorenew" title="Recurring" onPress={open('/recurring')} />
        <Row icon="bank-outline" title="Bank connections" onPress={open('/bank')} />
        <Row icon="scale-balance" title="Accounts & net worth" onPress={open('/accounts')} />
        {writable && <Row icon="file-upload-outline" title="Import a statement" onPress={open('/import')} />}
      </Group>

      <SectionHeading title="Appearance" />
      <Segmented label="Appearance" options={APPEARANCES} value={appearance} onChange={setAppearance} />

      <InViewFirst after={800}>
        <SectionHeading title="Your data" />
        <ExportRows />

        <SectionHeading title="App" />
        <Group>
          <NotificationsRow />
          <Row icon="copyright" title="Credits" onPress={open('/credits')} />
          <ErrorLogRow />
          <Row icon="information-outline" title="Version" value={Constants.expoConfig?.version} />
        </Group>
        <Group>
          <Row icon="logout" title="Sign out" trailing={null} onPress={signOut} />
        </Group>
      </InViewFirst>
    </Screen>
  );
}
