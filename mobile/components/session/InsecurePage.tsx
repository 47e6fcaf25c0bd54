import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { OpenInPhoneApp } from '@/components/invites/OpenInPhoneApp';
import { Group } from '@/components/ui/Group';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import { builtInServerUrl } from '@/lib/platform/network';
import { WelcomeFrame } from './WelcomeFrame';

/** For a server on a home network, reached over http://. The phone app works with it, and a browser cannot. */
export function InsecurePage(): ReactNode {
  const token = /\/invite\/([^/]+)/.exec(usePathname())?.[1];
  return (
    <WelcomeFrame
      title={token ? 'You have been invited' : 'Use the phone app'}
      message={
        token
          ? 'Open the invite in the Cashflow app, on a phone that is on this network.'
          : 'Open the Cashflow app on a phone that is on this network, and give it this address.'
      }
    >
      <Group>
        <Row icon="server" title="Server address" subtitle={builtInServerUrl() ?? undefined} />
      </Group>
      {token ? <OpenInPhoneApp leading token={token} /> : null}
      <Note>A browser can run Cashflow only at an https:// address, or on the server’s own computer.</Note>
    </WelcomeFrame>
  );
}
