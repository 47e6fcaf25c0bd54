import { createPrivateKey, type KeyObject } from 'node:crypto';
import * as z from 'zod';
import { SetupError } from '../../platform/errors';
import { parseSettings, type Settings } from '../../platform/settings';

export interface AppleSettings {
  issuer: string;
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const needed = z.string('is needed for Sign in with Apple');
const environment = z.object({
  APPLE_ISSUER: z.url().default('https://appleid.apple.com'),
  APPLE_CLIENT_ID: needed,
  APPLE_TEAM_ID: needed,
  APPLE_KEY_ID: needed,
  APPLE_PRIVATE_KEY: needed,
});

/** Null where the operator has given no Apple credentials. */
export function appleSettings({ env }: Settings): AppleSettings | null {
  if (!Object.keys(environment.shape).some((name) => env[name])) return null;
  const given = parseSettings(environment, env);
  try {
    // Many process managers cannot put a line break in a variable.
    const privateKey = createPrivateKey(given.APPLE_PRIVATE_KEY.replaceAll('\\n', '\n'));
    return {
      issuer: given.APPLE_ISSUER,
      clientId: given.APPLE_CLIENT_ID,
      teamId: given.APPLE_TEAM_ID,
      keyId: given.APPLE_KEY_ID,
      privateKey,
    };
  } catch {
    throw new SetupError('APPLE_PRIVATE_KEY must be the text of the .p8 file from Apple.');
  }
}
