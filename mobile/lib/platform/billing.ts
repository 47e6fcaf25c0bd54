import type { ProductId } from '@cashflow/core/plans/limits';

export interface Plan {
  productId: ProductId;
  name: string;
  /** As the store writes it, in the store's currency. */
  price: string;
  period: 'month' | 'year';
}

export interface Entitlement {
  productId: string;
  expiresAt: string;
  source: string;
}

/** A store that sells Pro. The server keeps the entitlement. A failure rejects with a message for the user. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(productId: ProductId): Promise<'purchased' | 'cancelled'>;
  /** Null when this account has nothing to restore. */
  restore(): Promise<Entitlement | null>;
  entitlement(): Promise<Entitlement | null>;
}
