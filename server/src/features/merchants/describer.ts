import { DEFAULT_CATEGORIES } from '@cashflow/core/ledgers/categorySets';
import { isCorrected, type TransactionMerchant } from '@cashflow/core/merchants/choices';
import { followForwarding } from '@cashflow/core/model/forwarding';
import type { Direction } from '@cashflow/core/model/rows';
import { sameName } from '@cashflow/core/text/fold';
import { and, eq, isNull } from 'drizzle-orm';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { categories } from '../categories/tables';
import { incomeCategoryName } from './bankText';
import { catalogueOf } from './serverCatalogue';
import { merchantChoices } from './tables';

type StoredCategory = typeof categories.$inferSelect;

export interface Description extends TransactionMerchant {
  /** The ledger's usual category for the merchant, else the suggested one. */
  categoryId: string | null;
  suggestedCategoryId: string | null;
  /** `categoryId` is the ledger's own choice. */
  isUsualCategory: boolean;
  /** The catalogue knows it as a business that sells something, so it is not one of the user's accounts. */
  isSeller: boolean;
}

export type Describer = (bankText: string, type: Direction) => Description;

/** The ledger's category for a suggested name. One that was renamed is known by its icon. */
function categoryNamed(
  byId: ReadonlyMap<string, StoredCategory>,
  name: string,
  kind: Direction,
): string | null {
  const standIns = [...byId.values()]
    .filter((category) => category.kind === kind)
    .sort((a, b) => Number(a.deletedAt !== null) - Number(b.deletedAt !== null) || a.position - b.position);
  const icon = DEFAULT_CATEGORIES.find((seed) => seed.name === name)?.icon;
  const found =
    standIns.find((category) => sameName(category.name, name)) ??
    standIns.find((category) => category.icon === icon);
  const live = followForwarding(byId, found?.id ?? null);
  return live && !live.archived ? live.id : null;
}

/** Reads the ledger's categories and choices once; the function it gives then needs no database. */
export async function merchantDescriber({ services, tx, ledger }: LedgerWrite): Promise<Describer> {
  const catalogue = catalogueOf(services);
  const ownCategories = await tx.select().from(categories).where(eq(categories.ledgerId, ledger.id));
  const ownChoices = await tx
    .select()
    .from(merchantChoices)
    .where(and(eq(merchantChoices.ledgerId, ledger.id), isNull(merchantChoices.deletedAt)))
    .orderBy(merchantChoices.updatedAt);
  const categoriesById = new Map(ownCategories.map((category) => [category.id, category]));
  const choices = new Map(ownChoices.filter(isCorrected).map((choice) => [choice.merchantKey, choice]));

  const suggestions = new Map<string, string | null>();
  function suggested(name: string | null, kind: Direction): string | null {
    if (name === null) return null;
    const key = `${kind} ${name}`;
    if (!suggestions.has(key)) suggestions.set(key, categoryNamed(categoriesById, name, kind));
    return suggestions.get(key) ?? null;
  }

  return (bankText, type) => {
    const { merchant: recognised, category, written } = catalogue.recognise(bankText);
    // A correction made while the merchant was unknown keeps its transactions after the catalogue learns it.
    const merchantKey =
      written && choices.has(written.key) ? written.key : (recognised?.id ?? written?.key ?? null);
    const choice = choices.get(merchantKey ?? '');
    const picked = catalogue.merchants.get(choice?.catalogueId ?? '');
    const merchant = picked ?? recognised;

    const usual = followForwarding(categoriesById, choice?.categoryId ?? null);
    const isUsualCategory = usual?.kind === type && !usual.archived;
    const spentOn = picked ? picked.category : category;
    const suggestion =
      type === 'expense' ? spentOn : (incomeCategoryName(bankText) ?? (spentOn && 'Refunds'));
    const suggestedCategoryId = suggested(suggestion, type);
    return {
      merchantKey,
      merchantName: choice?.name ?? merchant?.name ?? written?.name ?? null,
      merchantLogoUrl: merchant && catalogue.logoUrlOf(merchant.id),
      categoryId: isUsualCategory ? usual.id : suggestedCategoryId,
      suggestedCategoryId,
      isUsualCategory,
      isSeller: spentOn !== null,
    };
  };
}
