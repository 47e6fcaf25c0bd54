import { KEEPS_MONEY, memoAfter, namesFirm, PEOPLES_SERVICE, personsName } from './people';
import { readTrade, type Trade } from './readTrade';
import { hasSeveralSurnames } from './samePerson';
import { sectorOf } from './sectors';
import type { Seller } from './seller';
import type { Scene } from './sightings';
import { hasKey } from './sortedKeys';
import { writtenAs } from './spellings';
import { tidyName } from './tidyName';
import type { TradeGuesser } from './tradeGuesser';
import { anyTradeOfWord, notes, sureTrades } from './trades';
import { nameWords, withHumpsApart } from './words';
import { isSent, type Unwrapped } from './wrapping';

// A payee whom the catalogue lacks: a person or a firm, their name, and what they were paid for.

interface Given {
  text: string;
  unwrapped: Unwrapped;
  /** The words that the name is among, as they are written. */
  leading: string[];
}

/** Money that was sent to an account went to a person, unless the name says otherwise. */
function isPerson(
  { firstNames, region }: Scene,
  { unwrapped, leading }: Given,
  trades: TradeGuesser,
): boolean {
  const { seller, way, payee } = unwrapped;
  if (payee === 'nobody') return PEOPLES_SERVICE.test(seller);
  if (way === 'card' || way === 'bill' || leading.length === 0 || namesFirm(seller)) return false;
  const name = nameWords(personsName(leading));
  if (!isSent(unwrapped)) return firstNames.areIn(leading) && !name.some(anyTradeOfWord);
  // Jessica Lawn is a person, and Duke Law Office is not.
  if (firstNames.has(leading[0]))
    return name.length <= 2 || !sureTrades.ofName(name.filter((word) => !firstNames.has(word)));
  const hasInitial = leading[0]!.length === 1 && leading[1]?.length !== 1;
  if (hasInitial) return !sureTrades.ofName(nameWords(firstNames.upToSurname(leading).join(' ')));
  return !sureTrades.ofName(name) && (firstNames.areIn(leading) || !trades.ofWords(name, region));
}

function tradeOfName(
  { words, region }: Scene,
  { text, unwrapped }: Given,
  trades: TradeGuesser,
  name: string,
): Trade {
  const named = unwrapped.payee === 'nobody' ? [] : nameWords(withHumpsApart(name));
  return readTrade(trades, {
    text,
    unwrapped: { ...unwrapped, payee: 'anyone' },
    name: named,
    words,
    region,
  });
}

/** A person's name says nothing of a trade, but the memo after its `length` words may. */
function tradeOfMemo(
  { words, region }: Scene,
  { unwrapped }: Given,
  trades: TradeGuesser,
  length: number,
): Trade {
  const [text, name] = [words.slice(length).join(' '), memoAfter(unwrapped.seller)];
  return readTrade(trades, { text, unwrapped: { ...unwrapped, payee: 'person' }, name, words, region });
}

/** Some banks write the memo straight after the name, and in the same capitals: "D WALSH THANKS". */
function beforeMemo({ firstNames, commonWords, region }: Scene, leading: string[]): string[] {
  if (hasSeveralSurnames(region.countries[0]) || !firstNames.areIn(leading.slice(0, 2))) return leading;
  const { length } = firstNames.upToSurname(leading);
  const isMemo = (word: string): boolean => hasKey(commonWords, word) || notes.ofWord(word) !== undefined;
  const memo = leading.findIndex(
    (word, at) => at >= length && !firstNames.has(word) && word.length > 3 && isMemo(word.toLowerCase()),
  );
  return memo < 0 ? leading : leading.slice(0, memo);
}

function person(scene: Scene, given: Given, trades: TradeGuesser): Seller {
  const { firstNames } = scene;
  const { unwrapped, leading } = given;
  const isNamedPerson = leading.length > 1 && firstNames.areIn(leading);
  // At a till, a longer name may end in the town.
  const name =
    isSent(unwrapped) || leading.length <= 2
      ? personsName(beforeMemo(scene, leading))
      : tidyName(leading, scene, unwrapped.way);
  const trade = isSent(unwrapped)
    ? tradeOfMemo(
        scene,
        given,
        trades,
        firstNames.areIn(leading.slice(0, 2)) ? firstNames.upToSurname(leading).length : 0,
      )
    : tradeOfName(scene, given, trades, name);
  return {
    merchant: null,
    written: writtenAs(name),
    way: unwrapped.way,
    ...trade,
    isPerson: true,
    isNamedPerson,
  };
}

function business(scene: Scene, given: Given, trades: TradeGuesser): Seller {
  const { seller, way, payee } = given.unwrapped;
  const name = tidyName(given.leading, scene, way);
  const named = tradeOfName(scene, given, trades, name);
  // Nobody pays for a meal by direct debit.
  const isUnlikely = way === 'bill' && named.isGuess && sectorOf(named.purpose) === 'eating_out';
  const trade = isUnlikely ? { ...named, purpose: null } : named;
  const readsAsFirm = way === 'bill' || (way === 'transfer' && trade.purpose !== null) || namesFirm(seller);
  const isFirm = payee !== 'nobody' && readsAsFirm && !KEEPS_MONEY.test(seller);
  return { merchant: null, written: writtenAs(name), way, ...trade, isFirm };
}

export function unknownPayee(scene: Scene, given: Given, trades: TradeGuesser): Seller {
  const seller = (isPerson(scene, given, trades) ? person : business)(scene, given, trades);
  seller.isNameless = given.unwrapped.payee === 'nobody';
  return seller;
}
