import type { BankConnection, Ledger } from '@cashflow/core/model/rows';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { instantLabel } from '@/lib/locale/dates';
import { SPACE, WRAPPING_ROW } from '@/lib/theme/tokens';
import { DisconnectSheet } from './DisconnectSheet';
import { useBankAccess } from './useBankAccess';
import { useBankActions } from './useBankActions';

const BADGES = {
  active: { label: 'Connected', icon: 'check', tone: 'muted' },
  needs_reauth: { label: 'Needs sign-in', icon: 'alert-outline', tone: 'warning' },
  error: { label: 'Sync problem', icon: 'alert-outline', tone: 'warning' },
  disconnected: { label: 'Disconnected', tone: 'muted' },
  paused: { label: 'Paused', icon: 'pause', tone: 'muted' },
} satisfies Record<string, ComponentProps<typeof Badge>>;

export function ConnectionCard({
  ledger,
  connection,
}: {
  ledger: Ledger;
  connection: BankConnection;
}): ReactNode {
  const { busy, link, syncNow, disconnect } = useBankActions(ledger);
  const { paused, mayLink, maySync, mayDisconnect } = useBankAccess(ledger);
  const [disconnecting, setDisconnecting] = useState(false);
  const { id, institutionName, status, statusMessage, lastSyncAt } = connection;
  const isSandbox = connection.provider === 'sandbox';
  const manageLabel = isSandbox ? 'Test controls' : 'Manage';

  return (
    <Card role="group" aria-label={institutionName}>
      <View style={styles.heading}>
        <IconCircle icon={isSandbox ? 'flask-outline' : 'bank-outline'} color={ledger.color} />
        <View style={styles.words}>
          <View style={[styles.wrapping, styles.title]}>
            <Text variant="strong" style={styles.name}>
              {institutionName}
            </Text>
            <Badge {...BADGES[paused ? 'paused' : status]} />
          </View>
          <Text variant="caption" tone="muted">
            {isSandbox && 'Test data · '}
            {lastSyncAt ? `Last synced ${instantLabel(lastSyncAt)}` : 'Not synced yet'}
          </Text>
        </View>
      </View>
      {statusMessage && !paused ? (
        <Text variant="caption" tone="warning">
          {statusMessage}
          {status === 'error' && '\nYour transactions are kept, and the sync will be tried again.'}
        </Text>
      ) : null}
      {maySync || mayDisconnect ? (
        <View style={styles.wrapping}>
          {maySync && (
            <Button
              compact
              kind="tonal"
              label="Sync now"
              busy={busy === 'sync'}
              style={styles.action}
              onPress={() => void syncNow(connection)}
            />
          )}
          {mayLink && !paused && (
            <Button
              compact
              kind="tonal"
              label={manageLabel}
              busy={busy === 'link'}
              style={styles.action}
              onPress={() => void link({ connectionId: id })}
            />
          )}
          {mayDisconnect && (
            <Button
              compact
              destructive
              kind="text"
              label="Disconnect"
              busy={busy === 'disconnect'}
              style={styles.action}
              onPress={() => setDisconnecting(true)}
            />
          )}
        </View>
      ) : null}
      <DisconnectSheet
        connection={connection}
        open={disconnecting}
        onClose={() => setDisconnecting(false)}
        onDisconnect={(removeTransactions) => void disconnect(connection, removeTransactions)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.between },
  words: { flex: 1, gap: 2 },
  wrapping: { ...WRAPPING_ROW, gap: SPACE.tight },
  title: { rowGap: 2 },
  name: { flexShrink: 1 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
