// The triggers that kept the totals up to 0.2.0. The first two migration steps still need them.

/** Adds a counted transaction to its day's and its month's total, or takes it away. */
export const countTransaction = (row: 'new' | 'old', sign: '+' | '-'): string => {
  const total = (grain: string, period: string): string =>
    `(${row}.ledger_id, '${grain}', ${period}, ${row}.category_id, ${row}.type, ${sign}${row}.amount_minor, ${sign}1)`;
  return `insert into totals (ledger_id, grain, period, category_id, type, amount_minor, count) values ${total('day', `${row}.date`)}, ${total('month', `substr(${row}.date, 1, 8) || '01'`)}
    on conflict do update set amount_minor = amount_minor + excluded.amount_minor, count = count + excluded.count;`;
};

/** The same for each share of a split. All but the first are repeats of one transaction. */
const countShares = (row: 'new' | 'old', sign: '+' | '-'): string =>
  `insert into totals select ${row}.ledger_id, grain, period, key, ${row}.type, ${sign}value, ${sign}1,
      ${sign}(id > (select min(id) from json_each(${row}.shares)))
    from json_each(${row}.shares), (select 'day' as grain, ${row}.date as period
      union all select 'month', substr(${row}.date, 1, 8) || '01') where true
    on conflict do update set amount_minor = amount_minor + excluded.amount_minor, count = count + excluded.count,
      repeats = repeats + excluded.repeats;`;

/** The same for its month's total by merchant. A transaction that is not split is one share. */
const countForMerchant = (row: 'new' | 'old', sign: '+' | '-', isSplit: boolean): string => {
  const [category, amount] = isSplit ? ['key', 'value'] : [`${row}.category_id`, `${row}.amount_minor`];
  const total = `${row}.ledger_id, substr(${row}.date, 1, 8) || '01', ${category}, coalesce(${row}.merchant_key, ''),
    ${row}.type, ${sign}${amount}, ${sign}1`;
  return `insert into merchant_totals ${isSplit ? `select ${total} from json_each(${row}.shares) where true` : `values (${total})`}
    on conflict do update set amount_minor = amount_minor + excluded.amount_minor, count = count + excluded.count;`;
};

export const COUNTING_TRIGGERS = (
  [
    ['count_added', 'insert', 'new', '+'],
    ['count_edited', 'update of standing', 'new', '+'],
    ['uncount_edited', 'update of standing', 'old', '-'],
    ['uncount_removed', 'delete', 'old', '-'],
  ] as const
).map(
  ([name, event, row, sign]) => `drop trigger ${name};
   create trigger ${name} after ${event} on transactions when ${row}.standing = 'posted' and ${row}.shares is null
     begin ${countTransaction(row, sign)} ${countForMerchant(row, sign, false)} end;
   create trigger ${name}_split after ${event} on transactions when ${row}.standing = 'posted' and ${row}.shares is not null
     begin ${countShares(row, sign)} ${countForMerchant(row, sign, true)} end;`,
);
