import { create } from 'zustand';
import type { Device } from '@/lib/sync/device';
import type { KeptCopy } from '@/lib/sync/handOver';

export interface SessionState {
  /** `otherTab`: another browser tab has the data open. `failed`: see `notice`. `offering`: see `offer`. */
  status: 'starting' | 'otherTab' | 'failed' | 'signedOut' | 'offering' | 'signedIn';
  /** Why the app could not start, or why the user was signed out. */
  notice: string | null;
  /** Null on a phone that has not been given a server. */
  serverUrl: string | null;
  /** The session's time ran out and the server has not renewed it, so the data is read-only. */
  expired: boolean;
  /** The user is signing in to another server, and keeps the copy meanwhile. */
  changingServer: boolean;
  /** A copy that the server lacks, with the addresses of the account that made it and of the one signed in. */
  offer: (KeptCopy & { from: string | null; to: string | null }) | null;
  /** Stays here, stopped, after sign-out, for the screens that are closing. */
  device: Device | null;
}

export const useSession = create<SessionState>(() => ({
  status: 'starting',
  notice: null,
  serverUrl: null,
  expired: false,
  changingServer: false,
  offer: null,
  device: null,
}));
