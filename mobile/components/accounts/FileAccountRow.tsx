import type { Account, Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useServerAction } from '@/hooks/useServerAction';
import { showToast } from '@/lib/feedback/toast';
import { AccountRow } from './AccountRow';
import { AccountSheet, type AccountFields } from './AccountSheet';

/** An account that statement files made, whose name and kind are the user's to change. */
export function FileAccountRow({ ledger, account }: { ledger: Ledger; account: Account }): ReactNode {
  const [open, setOpen] = useState(false);
  const { run, busy } = useServerAction();
  async function save(fields: AccountFields): Promise<void> {
    if (!(await run((api) => api.put(`/accounts/${account.id}`, fields)))) return;
    setOpen(false);
    if (fields.kind !== account.kind)
      showToast('Its past rows are unchanged', {
        label: 'Check them',
        onPress: () => router.push('/offers'),
      });
  }
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <AccountRow ledger={ledger} account={account} hasButton />
      </View>
      <IconButton
        icon="pencil-outline"
        tone="muted"
        label={`Edit ${account.name}`}
        onPress={() => setOpen(true)}
      />
      <AccountSheet
        title="Edit account"
        open={open}
        onClose={() => setOpen(false)}
        account={account}
        busy={busy}
        onSave={(fields) => void save(fields)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  main: { flex: 1 },
});
