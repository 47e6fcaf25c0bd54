import { NO_COLUMN } from '@cashflow/core/statements/choices';
import type { StatementQuestion } from '@cashflow/core/statements/reading';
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
export function findFee(money: MoneyColumns, free: Profile[]): Finding<Profile> {
  const [amounts, { amount, balance }] = [amountsOf(money), money];
  const mayBeFee = (other: Profile): boolean =>
    other.isMoney && !other.isNamed && !other.ranks.aside && !!amount && isSmallBeside(other, amount);
  const fee = bestNamed(free, 'fee')[0] ?? free.find(mayBeFee);
  const headings = amounts.map(({ heading }) => heading).join();
  if (!fee || /net|total/i.test(headings)) return {};
  if (balance) {
    const movesBy = (columns: Profile[]): boolean =>
      movesOf(balance, columns).some((move, row) => move && fee.numbers[row]);
    const isPlainlyNamed = (fee.ranks.fee ?? Infinity) < KEYWORD_RANK;
    return !movesBy(amounts) && (isPlainlyNamed || movesBy([...amounts, fee])) ? { value: fee } : {};
  }
  const isNet = ({ numbers }: Profile): boolean =>
    fee.numbers.every(
      (charged, row) => !charged || numbers[row] === (amount?.numbers[row] ?? NaN) - Math.abs(charged),
    );
  const isGross = (fee.isNamed && /gross|brut|after fees/i.test(headings)) || free.some(isNet);
  return isGross ? { value: fee } : { question: askAboutFee(fee) };
}
