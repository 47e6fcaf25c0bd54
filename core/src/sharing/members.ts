import * as z from 'zod';
import { emailField } from '../model/fields';
import type { Ledger, Role } from '../model/rows';

export const INVITE_DAYS = 7;
/** Members and pending invites together. */
export const MAX_PEOPLE_PER_LEDGER = 50;

export const guestRoleField = z.enum(['editor', 'viewer'], 'Choose editor or viewer');
export const inviteSchema = z.object({ email: emailField, role: guestRoleField });
export type GuestRole = z.infer<typeof guestRoleField>;

export interface Member {
  userId: string;
  displayName: string;
  email: string | null;
  role: Role;
  joinedAt: string;
}

export interface Invite {
  id: string;
  ledgerId: string;
  email: string;
  role: GuestRole;
  status: 'pending' | 'accepted' | 'revoked' | 'expired';
  expiresAt: string;
}

/** An invite as the invited person sees it. */
export interface InviteOffer extends Invite {
  ledgerName: string;
  ledgerIcon: string;
  ledgerColor: string;
  ownerName: string;
}

export interface MembersReply {
  members: Member[];
  /** Pending ones, and only for the owner. */
  invites: Invite[];
}

/** What deleting the account takes with it. */
export interface DeletionPreview {
  ledgers: { name: string; otherMembers: string[] }[];
}

export const ROLE_POWERS: Record<GuestRole, string> = {
  editor: 'add and change transactions, categories and budgets',
  viewer: 'see every figure, but change nothing',
};

/** `POST /ledgers/:id/bring-back` */
export interface BringBackReply {
  restored: number;
  /** How many of those also stay in a ledger that the owner cannot change. */
  copiesLeft: number;
}

export function isShared({ memberNames }: Pick<Ledger, 'memberNames'>): boolean {
  return Object.keys(memberNames).length > 1;
}

export function memberName({ memberNames }: Pick<Ledger, 'memberNames'>, userId: string | null): string {
  return memberNames[userId ?? ''] ?? 'Former member';
}
