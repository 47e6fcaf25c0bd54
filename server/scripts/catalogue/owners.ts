import type { Merchant } from '../../src/features/merchants/merchantList';
import { isNearSector, sectorOf } from '../../src/features/merchants/recognition/sectors';
import { anyTradeOfWord } from '../../src/features/merchants/recognition/trades';
import { DIVISIONS, FILLER, FORMATS } from '../../src/features/merchants/recognition/vocabulary';
import { nameWords } from '../../src/features/merchants/recognition/words';
import type { Brand } from './brandIndex';

const wordsOfName = (name: string): string[] => nameWords(name.replace(/^\W?the /i, ''));

export const keyOf = (name: string): string => wordsOfName(name).join('');

const isBranchWord = (word: string): boolean => FORMATS.has(word) || DIVISIONS.has(word) || FILLER.has(word);

const isInNearTrade = (merchant: Merchant, brand: Brand): boolean =>
  isNearSector(sectorOf(merchant.purpose), sectorOf(brand.purpose));

/** Gives each brand of the index to the merchant that it is, or is a part of. */
export class Owners {
  readonly brandsOf = new Map<Merchant, Brand[]>();
  private readonly byKey = new Map<string, Merchant[]>();
  /** The keys that a listed merchant has all to itself. */
  private readonly distinctive = new Set<string>();

  add(merchant: Merchant): void {
    for (const key of new Set([merchant.name, ...merchant.aliases].map(keyOf))) {
      this.byKey.set(key, [...(this.byKey.get(key) ?? []), merchant]);
    }
    for (const alias of merchant.aliases) if (!/^[~=?]/.test(alias)) this.distinctive.add(keyOf(alias));
  }

  give(merchant: Merchant, brand: Brand): void {
    this.brandsOf.set(merchant, [...(this.brandsOf.get(merchant) ?? []), brand]);
  }

  of(brand: Brand): Merchant | undefined {
    return this.namesake(brand) ?? this.parent(brand);
  }

  /** Whether a listed merchant has this name, or has the start of it all to itself, as EDF has "EDF Energy". */
  isNameOfAnother(name: string, merchant: Merchant): boolean {
    const words = wordsOfName(name);
    return words.some((_, at) => {
      const key = words.slice(0, at + 1).join('');
      const isTaken = at === words.length - 1 || this.distinctive.has(key);
      return isTaken && this.byKey.get(key)?.some((other) => other !== merchant && !other.isIndexed);
    });
  }

  /** Supermarkets run banks and filling stations under their own name, so in one country a name is one firm. */
  private isSameFirm(merchant: Merchant, brand: Brand, key: string): boolean {
    const own = this.brandsOf.get(merchant) ?? [];
    if (brand.wikidata && own.some(({ wikidata }) => wikidata === brand.wikidata)) return true;
    const countries = [merchant, ...own].flatMap((each) => each.countries);
    if (countries.some((country) => brand.countries.includes(country))) return true;

    // Shell also runs power lines, and they are not another Shell.
    if (!merchant.isIndexed && brand.branches === 0 && brand.countries.length === 0) return true;

    const isWide = [brand, ...own].some((each) => each.countries.length === 0);
    const isOwnName = !merchant.isIndexed && this.distinctive.has(key);
    if (isOwnName && (isWide || isInNearTrade(merchant, brand))) return true;
    // A listed merchant with no countries is the largest chain of its name and trade: Jumbo is the Dutch one.
    return (isWide || countries.length === 0) && sectorOf(merchant.purpose) === sectorOf(brand.purpose);
  }

  private namesake(brand: Brand): Merchant | undefined {
    const key = keyOf(brand.name);
    return this.byKey.get(key)?.find((merchant) => this.isSameFirm(merchant, brand, key));
  }

  /** Tesco for Tesco Extra and Tesco Pharmacy, and Radisson for Radisson Blu. */
  private parent(brand: Brand): Merchant | undefined {
    const words = wordsOfName(brand.name);
    for (let length = words.length - 1; length > 0; length--) {
      const key = words.slice(0, length).join('');
      const rest = words.slice(length);
      const isDepartment = rest.every((word) => isBranchWord(word) || anyTradeOfWord(word));
      const parent = this.byKey.get(key)?.find((merchant) => {
        if (!merchant.isIndexed && rest.every((word) => DIVISIONS.has(word)) && brand.branches === 0)
          return true;
        if (!this.isSameFirm(merchant, brand, key)) return false;
        const isOwnName = !merchant.isIndexed && this.distinctive.has(key);
        if (
          isDepartment &&
          (isOwnName || merchant.purpose === 'groceries' || merchant.purpose === brand.purpose)
        )
          return true;
        return isInNearTrade(merchant, brand) && (isOwnName || rest.every(isBranchWord));
      });
      if (parent) return parent;
    }
    return undefined;
  }
}
