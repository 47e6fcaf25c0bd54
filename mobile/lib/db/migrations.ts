import type { SqlDriver } from './connection';
import { COUNTING_TRIGGERS, countTransaction } from './countingTriggers';
import { SEARCH_SCHEMA } from './searchIndex';
import { HAS_RATE, IS_BETWEEN_LEDGERS, SPLIT } from './tables';

// In these two, setting `standing` makes the triggers count the row anew.

/**
 * Money against its category's kind was no refund in 0.1.0, and must not become one. The server gives each such row
 * a category of its own kind, and until that arrives it has none. A row with `parts` came from a newer server.
 */
const KEEP_FIGURES = `
  update transactions set category_id = '', standing = standing
  where (category_id, type) in (
    select id, iif(body ->> 'kind' = 'income', 'expense', 'income') from records where kind = 'category'
  ) and rest -> 'parts' is null;
  update transactions set rest = json_remove(rest, '$.isTransfer')
  where standing not in ('transfer', 'deleted') and instr(rest, '"isTransfer"');`;

/** For the splits that 0.1.0 was sent by a newer server. This is `sharesOf` in SQL, and a test holds the two equal. */
const SHARE_OUT_SPLITS = `
  update transactions set standing = standing, category_id = '${SPLIT}',
    rest = json_set(rest, '$.categoryId', nullif(category_id, '')),
    shares = (select json_group_object(category, total) from (
      select category, sum(amount) as total from (
        select category, min(asked, amount_minor - (sum(asked) over (order by place) - asked)) as amount from (
          select key as place, coalesce(value ->> 'categoryId', '') as category, value ->> 'amountMinor' as asked
          from json_each(json_insert(rest -> 'parts', '$[#]', json_object('categoryId', category_id, 'amountMinor', amount_minor)))))
      where amount > 0 group by category))
  where instr(rest, '"parts":[{');`;

/** Repacks the totals that triggers kept. `storedSums.ts` describes the result. */
const PACK_SUMS = `
  create table sums (
    ledger_id text not null, month text not null, by_month text not null, by_day text not null, by_merchant text not null
  );
  with entries as (
    select ledger_id, period, category_id, type, grain,
      json_array(iif(grain = 'day', cast(substr(period, 9) as integer), 0), amount_minor, count, repeats) as entry
    from totals where count > 0
    union all
    select ledger_id, period, category_id, type, 'merchant', json_array(merchant_key, amount_minor, count, 0)
    from merchant_totals where count > 0
  ), lines as (
    select ledger_id, substr(period, 1, 8) || '01' as month, grain,
      '[' || json_quote(category_id) || ',' || json_quote(type) || ','
        || group_concat(substr(entry, 2, length(entry) - 2)) || ']' as line
    from entries group by 1, 2, 3, category_id, type
  )
  insert into sums select ledger_id, month,
    '[' || coalesce(group_concat(line) filter (where grain = 'month'), '') || ']',
    '[' || coalesce(group_concat(line) filter (where grain = 'day'), '') || ']',
    '[' || coalesce(group_concat(line) filter (where grain = 'merchant'), '') || ']'
  from lines group by 1, 2;
  create index sums_by_month on sums (ledger_id, month);
  drop table totals; drop table merchant_totals;`;

/**
 * Append only: a device runs the steps that it has not run yet.
 * The indexes hold what sums and searches read, so that those never fetch whole rows.
 */
export const STEPS = [
  `create table records (
     kind text not null, id text not null, ledger_id text not null, body text not null, primary key (kind, id)
   ) without rowid;
   create table shadows (
     kind text not null, id text not null, ledger_id text not null, body text, primary key (kind, id)
   ) without rowid;
   create table entries (
     id text not null unique, ledger_id text not null, date text not null, created_at text not null,
     standing text not null, type text not null, amount_minor integer not null, category_id text not null,
     tag_ids text not null, account_id text, merchant_key text, search_text text not null, rest text not null
   );
   create index entries_by_date
     on entries (ledger_id, date, standing, type, amount_minor, tag_ids, search_text);
   create index entries_by_category
     on entries (category_id, date, ledger_id, standing, type, amount_minor, merchant_key, tag_ids);
   create index entries_by_merchant
     on entries (merchant_key, date, ledger_id, standing, type, amount_minor) where merchant_key is not null;
   create index entries_tagged on entries (ledger_id, date, standing, tag_ids) where tag_ids <> '[]';
   create index entries_uncounted on entries (ledger_id, standing, date) where standing <> 'posted';
   create table totals (
     ledger_id text not null, grain text not null, period text not null, category_id text not null,
     type text not null, amount_minor integer not null, count integer not null,
     primary key (ledger_id, grain, period, category_id, type)
   ) without rowid;
   create trigger keep_unindexed before insert on entries begin
     update entries set created_at = new.created_at, rest = new.rest
     where id = new.id and (created_at, rest) <> (new.created_at, new.rest); end;
   create trigger count_added after insert on entries when new.standing = 'posted'
     begin ${countTransaction('new', '+')} end;
   create trigger count_edited after update of standing on entries when new.standing = 'posted'
     begin ${countTransaction('new', '+')} end;
   create trigger uncount_edited after update of standing on entries when old.standing = 'posted'
     begin ${countTransaction('old', '-')} end;
   create trigger uncount_removed after delete on entries when old.standing = 'posted'
     begin ${countTransaction('old', '-')} end;`,

  `drop index entries_by_date; drop index entries_by_category; drop index entries_by_merchant;
   drop index entries_tagged; drop index entries_uncounted;
   alter table entries rename to transactions;
   alter table transactions add column shares text;
   alter table totals add column repeats integer not null default 0;
   create table merchant_totals (
     ledger_id text not null, period text not null, category_id text not null, merchant_key text not null,
     type text not null, amount_minor integer not null, count integer not null,
     primary key (ledger_id, period, category_id, merchant_key, type)
   ) without rowid;
   insert into merchant_totals
     select ledger_id, substr(date, 1, 8) || '01', category_id, coalesce(merchant_key, ''), type, sum(amount_minor), count(*)
     from transactions where standing = 'posted' group by 1, 2, 3, 4, 5;
   ${COUNTING_TRIGGERS.join('\n')}
   ${KEEP_FIGURES}
   ${SHARE_OUT_SPLITS}
   ${SEARCH_SCHEMA}
   create index transactions_by_date
     on transactions (ledger_id, date, standing, type, amount_minor, tag_ids, search_text);
   create index transactions_by_category
     on transactions (category_id, date, ledger_id, standing, type, amount_minor, merchant_key, tag_ids);
   create index transactions_by_merchant
     on transactions (merchant_key, date, ledger_id, standing, type, amount_minor) where merchant_key is not null;
   create index transactions_tagged on transactions (ledger_id, date, standing, tag_ids) where tag_ids <> '[]';
   create index transactions_between_ledgers on transactions (ledger_id, date) where ${IS_BETWEEN_LEDGERS};
   create index transactions_with_rate on transactions (ledger_id) where ${HAS_RATE};
   create index transactions_uncounted on transactions (ledger_id, standing, date) where standing <> 'posted';`,

  `drop trigger keep_unindexed;
   drop trigger count_added; drop trigger count_edited; drop trigger uncount_edited; drop trigger uncount_removed;
   drop trigger count_added_split; drop trigger count_edited_split;
   drop trigger uncount_edited_split; drop trigger uncount_removed_split;
   ${PACK_SUMS}`,
];

export const NEWER_DATA_MESSAGE =
  'A newer version of Cashflow saved the data on this device. Update the app to open it.';

/** Refuses a newer file before anything has touched it. */
export async function storedVersion(driver: SqlDriver): Promise<number> {
  const version = Number((await driver.query('pragma user_version', []))[0]?.[0]);
  if (version > STEPS.length) throw new Error(NEWER_DATA_MESSAGE);
  return version;
}

export async function migrate(driver: SqlDriver, from: number): Promise<void> {
  if (from === STEPS.length) return;
  await driver.script(
    `begin; ${STEPS.slice(from).join('\n')} pragma user_version = ${STEPS.length}; commit;`,
  );
}
