import { countOf } from '@cashflow/core/text/plural';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Row } from '@/components/ui/Row';
import { errorLogText, useErrorLog } from '@/lib/feedback/errorLog';
import { showError, showToast } from '@/lib/feedback/toast';

async function copyLog(): Promise<void> {
  const heading = `Cashflow ${Constants.expoConfig?.version} on ${Platform.OS}`;
  if (await setStringAsync(`${heading}\n${errorLogText()}`)) showToast('Error log copied');
  else showError('The log could not be copied. Allow access to the clipboard, and try again.');
}

export function ErrorLogRow(): ReactNode {
  const count = useErrorLog(({ errors }) => errors.length);
  if (count === 0) return <Row icon="bug-outline" title="Error log" value="Empty" />;
  return (
    <Row
      icon="bug-outline"
      title="Copy error log"
      subtitle={`${countOf(count, 'error')}, without amounts or notes`}
      trailing={null}
      onPress={() => void copyLog().catch(showError)}
    />
  );
}
