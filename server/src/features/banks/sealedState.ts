import { compactDecrypt, CompactEncrypt } from 'jose';
import { hkdfSync } from 'node:crypto';
import type { Services } from '../../platform/services';
import type { BankProvider, LinkState } from './provider';
import { bankSettings } from './settings';

// The key is a setting and never in the database: every instance has it, and a stolen backup does not.
function keyOf({ settings }: Services): Uint8Array {
  const { secretKey } = bankSettings(settings);
  if (!secretKey) throw new TypeError('A provider that holds secrets is on without CASHFLOW_SECRET_KEY');
  return new Uint8Array(hkdfSync('sha256', secretKey, '', 'bank credentials', 32));
}

export async function sealState(
  services: Services,
  provider: BankProvider,
  state: LinkState,
): Promise<string> {
  const text = JSON.stringify(state);
  if (!provider.holdsSecrets) return text;
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyOf(services));
}

/** Null when it was sealed with another key. */
export async function openState(
  services: Services,
  provider: BankProvider,
  sealed: string,
): Promise<LinkState | null> {
  if (!provider.holdsSecrets) return JSON.parse(sealed) as LinkState;
  const opened = await compactDecrypt(sealed, keyOf(services)).catch(() => null);
  return opened && (JSON.parse(Buffer.from(opened.plaintext).toString()) as LinkState);
}
