import { isCorrected, type TransactionMerchant } from '@cashflow/core/merchants/choices';
import { merchantBook, type MerchantBook } from '@cashflow/core/merchants/merchantBook';
import { categoryPlacer } from '@cashflow/core/merchants/placing';
import { followForwarding } from '@cashflow/core/model/forwarding';
import type { Direction } from '@cashflow/core/model/rows';
import { PURPOSES, type Purpose } from '@cashflow/core/purposes/purposes';
import { sameName } from '@cashflow/core/text/fold';
import { and, eq, isNull } from 'drizzle-orm';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import { categories } from '../categories/tables';
import { isGoBetween } from './goBetweens';
import { filingsIn, habitAmong, isSteady, type Filing } from './habits';
import type { Recognition } from './recognition/recogniser';
import { catalogueOf } from './serverCatalogue';
import { merchantChoices } from './tables';

export type LedgerReader = Pick<LedgerWrite, 'services' | 'tx' | 'ledger'>;

/** Who a transaction was with and what for, before the ledger's corrections. */
export interface Identity {
  key: string | null;
  name: string | null;
  catalogueId: string | null;
  purpose: Purpose | null;
  isOwnMoney?: boolean;
}

export interface Description extends TransactionMerchant {
  /** The merchant's usual category, else the one that the user keeps giving it, else the suggested one. */
  categoryId: string | null;
  /** The ledger's category for the purpose. */
  suggestedCategoryId: string | null;
  /** `categoryId` is the merchant's usual category, which outranks even a file's. */
  isUsualCategory: boolean;
  /** It is known as a business that sells something, so it is not one of the user's accounts. */
  isSeller: boolean;
  /** Its words leave no doubt that it moved between the user's own accounts. */
  isOwnMoney: boolean;
  /** What the user has said of this merchant. Null leaves it to the import. */
  isTransfer: boolean | null;
}

/** What one ledger knows of merchants. */
export interface LedgerMerchants {
  book: MerchantBook;
  kindOf(categoryId: string | null): Direction | undefined;
  identify(recognition: Recognition): Identity;
  describe(identity: Identity, type: Direction): Description;
}

const isSpending = (purpose: Purpose | null | undefined): boolean =>
  !!purpose && PURPOSES[purpose].kind === 'expense';

/** Money in from a seller is a refund, unless its text reads as pay or the like. */
function purposeAs(sold: Purpose | null, recognised: Purpose | null, type: Direction): Purpose | null {
  if (type === 'expense' || !isSpending(sold)) return sold;
  return recognised && PURPOSES[recognised].kind === 'income' ? recognised : 'refund';
}

/** Reads the ledger once. With `onlyKeys`, it learns the habits of those merchants alone. */
export async function ledgerMerchants(reader: LedgerReader, onlyKeys?: string[]): Promise<LedgerMerchants> {
  const { services, tx, ledger } = reader;
  const catalogue = catalogueOf(services);
  const ownCategories = await tx.select().from(categories).where(eq(categories.ledgerId, ledger.id));
  const choices = await tx
    .select()
    .from(merchantChoices)
    .where(and(eq(merchantChoices.ledgerId, ledger.id), isNull(merchantChoices.deletedAt)))
    .orderBy(merchantChoices.updatedAt);
  const book = merchantBook(choices);
  const place = categoryPlacer(ownCategories);
  const categoriesById = new Map(ownCategories.map((category) => [category.id, category]));
  const inUse = (id: string | null): (typeof ownCategories)[number] | null => {
    const category = followForwarding(categoriesById, id);
    return category?.archived ? null : category;
  };

  /** An operator's list may name a category of the ledger's own, which no purpose stands for. */
  const named = (name: string | undefined, kind: Direction): string | undefined =>
    name &&
    ownCategories.find((each) => each.kind === kind && !each.deletedAt && sameName(each.name, name))?.id;

  const filings = new Map<string, Filing[]>();
  for (const filing of await filingsIn(reader, onlyKeys?.flatMap(book.keysOf))) {
    const group = `${filing.type} ${book.mainKey(filing.merchantKey)}`;
    if (!filings.has(group)) filings.set(group, []);
    if (inUse(filing.categoryId)) filings.get(group)?.push(filing);
  }
  const habits = new Map(
    [...filings].map(([group, own]) => [group, { categoryId: habitAmong(own), isSteady: isSteady(own) }]),
  );

  return {
    book,
    kindOf: (id) => followForwarding(categoriesById, id)?.kind,

    identify({ merchant, written, purpose, isOwnMoney }) {
      // A correction made while the merchant was unknown keeps its transactions after the catalogue learns it.
      const isKept = written && isCorrected(book.correctionOf(written.key));
      return {
        key: isKept ? written.key : (merchant?.id ?? written?.key ?? null),
        name: merchant?.name ?? written?.name ?? null,
        catalogueId: merchant?.id ?? null,
        purpose,
        isOwnMoney,
      };
    },

    describe({ key, name, catalogueId, purpose: recognised, isOwnMoney = false }, type) {
      const correction = book.correctionOf(key);
      const picked = catalogue.merchants.get(correction.catalogueId ?? '');
      const merchant = picked ?? catalogue.merchants.get(catalogueId ?? '');
      const purpose = purposeAs(picked?.purpose ?? recognised, recognised, type);
      const suggested = inUse(named(merchant?.categoryName, type) ?? place(purpose));
      const suggestedCategoryId = suggested?.kind === type ? suggested.id : null;
      // A line can say more than its merchant does: fuel at a supermarket, or cash from its machine.
      const isUnusual =
        suggestedCategoryId !== null &&
        isSpending(merchant?.purpose) &&
        isSpending(purpose) &&
        purpose !== merchant?.purpose;
      const usual = inUse(correction.categoryId);
      const isUsualCategory = usual?.kind === type && !(isUnusual && purpose === 'cash');
      const learnt = key === null || isUnusual ? undefined : habits.get(`${type} ${book.mainKey(key)}`);
      const habit =
        learnt?.categoryId && (learnt.isSteady || !isGoBetween(merchant, name)) ? learnt.categoryId : null;
      return {
        merchantKey: key,
        merchantName: correction.name ?? picked?.name ?? name,
        merchantLogoUrl: merchant ? catalogue.logoUrlOf(merchant.id) : null,
        purpose,
        categoryId: isUsualCategory ? usual.id : (habit ?? suggestedCategoryId),
        suggestedCategoryId,
        isUsualCategory,
        isSeller: isSpending(merchant?.purpose) || isSpending(purpose),
        isOwnMoney,
        isTransfer: correction.isTransfer,
      };
    },
  };
}
