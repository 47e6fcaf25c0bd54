import { create } from 'zustand';
import type { Device } from '@/lib/sync/device';

export interface SessionState {
  /** `otherTab`: another browser tab has the data open. `failed`: see `notice`. */
  status: 'starting' | 'otherTab' | 'failed' | 'signedOut' | 'signedIn';
  /** Why the app could not start, or why the user was signed out. */
  notice: string | null;
  /** Null on a phone that has not been given a server. */
  serverUrl: string | null;
  /** The session's time ran out and the server has not renewed it, so the data is read-only. */
  expired: boolean;
  /** Stays here, stopped, after sign-out, for the screens that are closing. */
  device: Device | null;
}

export const useSession = create<SessionState>(() => ({
  status: 'starting',
  notice: null,
  serverUrl: null,
  expired: false,
  device: null,
}));
