import type { Ledger } from '@cashflow/core/model/rows';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { useServerConfig } from '@/hooks/useServerQuery';
import { showError } from '@/lib/feedback/toast';
import { openPaywall } from '@/lib/navigation/paywall';
import { useBankAccess } from './useBankAccess';
import { useBankActions } from './useBankActions';

const PROVIDERS: readonly Option<string>[] = [
  { value: 'simplefin', label: 'Your bank', subtitle: 'Through SimpleFIN, read-only', icon: 'bank-outline' },
  {
    value: 'sandbox',
    label: 'Sandbox Bank',
    subtitle: 'Test data, to try things out',
    icon: 'flask-outline',
  },
];

export function ConnectButton({ ledger, another }: { ledger: Ledger; another?: boolean }): ReactNode {
  const config = useServerConfig();
  const { link, busy } = useBankActions(ledger);
  const [choosing, setChoosing] = useState(false);
  const { mayLink } = useBankAccess(ledger);
  const offered = PROVIDERS.filter(({ value }) => config.data?.bankProviders.includes(value));

  function connect(): void {
    if (!ledger.ownerIsPro) openPaywall('bank');
    else if (config.isError && !config.data) showError(config.error, () => void config.refetch());
    else if (offered.length > 1) setChoosing(true);
    else if (offered[0]) void link({ provider: offered[0].value });
  }

  if (!mayLink) return null;
  if (config.data && offered.length === 0) {
    return (
      <Text variant="caption" tone="muted" align="center">
        This server has no bank feed set up. Statement files work without one.
      </Text>
    );
  }
  return (
    <>
      <Button
        kind={another ? 'tonal' : 'filled'}
        label={another ? 'Connect another bank' : 'Connect a bank'}
        busy={busy !== null || config.isLoading}
        onPress={connect}
      />
      <OptionSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title="Connect"
        options={offered}
        onChange={(provider) => void link({ provider })}
      />
    </>
  );
}
