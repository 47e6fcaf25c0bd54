export const FREE_LEDGER_LIMIT = 1;
export const FREE_BUDGET_LIMIT = 3;

export const PRODUCT_IDS = ['pro.monthly', 'pro.yearly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

/** `owned` counts archived ledgers, and neither deleted ones nor those shared by others. */
export function mayAddLedger(isPro: boolean, owned: number): boolean {
  return isPro || owned < FREE_LEDGER_LIMIT;
}

/** `held` counts the ledger's budgets that are not deleted. The plan is its owner's. */
export function mayAddBudget(ownerIsPro: boolean, held: number): boolean {
  return ownerIsPro || held < FREE_BUDGET_LIMIT;
}
