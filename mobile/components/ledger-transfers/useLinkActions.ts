import { declineLink, linkRows, type MatchingRows } from '@cashflow/core/ledgers/ledgerTransfers';
import { countOf } from '@cashflow/core/text/plural';
import { useUndoableWrite } from '@/hooks/useUndoableWrite';
import { showError } from '@/lib/feedback/toast';

export interface LinkActions {
  link: (pairs: readonly MatchingRows[], countsAsIncome: boolean) => void;
  decline: (pair: MatchingRows) => void;
}

export function useLinkActions(): LinkActions {
  const write = useUndoableWrite();
  return {
    link: (pairs, countsAsIncome) =>
      void write(linkRows(pairs, countsAsIncome), `${countOf(pairs.length, 'transfer')} linked`).catch(
        showError,
      ),
    decline: (pair) => void write(declineLink(pair), 'Both stay as they are').catch(showError),
  };
}
