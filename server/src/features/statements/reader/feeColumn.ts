import { NO_COLUMN } from '@cashflow/core/statements/choices';
import type { StatementQuestion } from '@cashflow/core/statements/reading';
import { currencySignsIn, isForeign } from './currencySigns';
import { amountsOf, bestNamed, isSmallBeside, movesOf, type MoneyColumns } from './moneyColumns';
import type { Profile } from './profiles';
import { quoted } from './text';
import type { Finding } from './types';
import { KEYWORD_RANK } from './vocabulary';

const askAboutFee = ({ heading, index }: Profile): StatementQuestion => ({
  choice: 'fee',
  message: `The file does not show whether ${heading ? quoted(heading) : `column ${index + 1}`} is a fee on top of the amount. Is it?`,
  options: [
    { value: NO_COLUMN, label: 'No, the amount is all that moved' },
    { value: String(index + 1), label: 'Yes, it was charged on top' },
  ],
});

/** The column of fees that were charged on top of the amounts. A net amount has its fee in it already. */
export function findFee(money: MoneyColumns, all: Profile[], currency: string): Finding<Profile> {
  const free = all.filter(
    ({ heading }) => !currencySignsIn(heading).some((sign) => isForeign(sign, currency)),
  );
  const [amounts, { amount, balance }] = [amountsOf(money), money];
  const headings = amounts.map(({ heading }) => heading).join();
  // A longer heading can mention a fee, as "Charged (with fees)" does, and hold the amount itself.
  const [named] = bestNamed(free, 'fee').filter(
    ({ ranks, numbers }) =>
      ranks.fee !== KEYWORD_RANK || !numbers.some((one, row) => one && one === amount?.numbers[row]),
  );
  const unnamed = free.filter(
    ({ isMoney, looksPriced, isNamed, ranks }) => isMoney && looksPriced && !isNamed && !ranks.aside,
  );
  if (/net|total/i.test(headings)) return {};
  if (balance) {
    const movesBy = (columns: Profile[], fee: Profile): boolean =>
      movesOf(balance, columns).some((move, row) => move && fee.numbers[row]);
    const isCharged = (fee: Profile): boolean =>
      !movesBy(amounts, fee) &&
      ((fee.ranks.fee ?? Infinity) < KEYWORD_RANK || movesBy([...amounts, fee], fee));
    return { value: (named ? [named] : unnamed).find(isCharged) };
  }
  const fee = named ?? (amount && unnamed.find((other) => isSmallBeside(other, amount)));
  if (!fee) return {};
  const isNet = ({ numbers }: Profile): boolean =>
    fee.numbers.every(
      (charged, row) => !charged || numbers[row] === (amount?.numbers[row] ?? NaN) - Math.abs(charged),
    );
  const isGross = (fee.isNamed && /gross|brut|after fees/i.test(headings)) || free.some(isNet);
  return isGross ? { value: fee } : { question: askAboutFee(fee) };
}
