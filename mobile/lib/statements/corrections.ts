import {
  COLUMN_ROLES,
  NO_COLUMN,
  type ColumnRole,
  type StatementChoices,
} from '@cashflow/core/statements/choices';

/** One signed column and a pair of columns are two ways to say the same. */
const RIVALS: Partial<Record<ColumnRole, ColumnRole[]>> = {
  amount: ['moneyOut', 'moneyIn'],
  moneyOut: ['amount'],
  moneyIn: ['amount'],
};

/** Gives a column a role. The other roles stay as they were read, except those that this one displaces. */
export function withColumn(read: StatementChoices, role: ColumnRole, column: string): StatementChoices {
  const isDisplaced = (other: ColumnRole): boolean =>
    column !== NO_COLUMN && (read[other] === column || !!RIVALS[role]?.includes(other));
  const others = COLUMN_ROLES.map((other) => [other, isDisplaced(other) ? NO_COLUMN : read[other]]);
  return { ...Object.fromEntries(others), [role]: column };
}
