import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/States';
import { useDevice, useDeviceState } from '@/hooks/useDevice';
import { useSignOut } from '@/hooks/useSignOut';
import { isInsecurePage } from '@/lib/platform/browserStorage';
import { restartApp, takeOverDatabase } from '@/lib/platform/databaseClaim';
import { useSession } from '@/lib/session/store';
import { InsecurePage } from './InsecurePage';
import { WelcomeFrame } from './WelcomeFrame';

export function Starting(): ReactNode {
  return (
    <View style={styles.centred}>
      <Loading label="Opening Cashflow" />
    </View>
  );
}

export function OpenInOtherTab(): ReactNode {
  return (
    <WelcomeFrame title="Open in another tab" message="Cashflow runs in one tab of a browser at a time.">
      <Button label="Use here" onPress={takeOverDatabase} />
    </WelcomeFrame>
  );
}

export function StartFailed(): ReactNode {
  const notice = useSession((session) => session.notice);
  if (isInsecurePage()) return <InsecurePage />;
  return (
    <WelcomeFrame title="Cashflow could not start" message={notice ?? undefined}>
      <Button label="Try again" onPress={restartApp} />
    </WelcomeFrame>
  );
}

export function FetchingLedgers(): ReactNode {
  const device = useDevice();
  const signOut = useSignOut();
  const problem = useDeviceState(({ syncProblem }) => syncProblem);
  if (!problem) return <Starting />;
  return (
    <WelcomeFrame title="Your ledgers have not arrived" message={problem.message}>
      <Button label="Try again" onPress={device.sync} />
      <Button kind="text" label="Sign out" onPress={signOut} />
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({ centred: { flex: 1, justifyContent: 'center' } });
