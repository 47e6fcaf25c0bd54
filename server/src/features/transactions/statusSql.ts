import { writableSchemas } from '@cashflow/core/model/writable';
import { statusOf } from '@cashflow/core/transactions/status';

const { bankState, reviewState } = writableSchemas.transaction.shape;
const statusCases = bankState.options.flatMap((bankState) =>
  reviewState.options.map(
    (reviewState) =>
      `when "bankState" = '${bankState}' and "reviewState" = '${reviewState}' then '${statusOf({ bankState, reviewState })}'`,
  ),
);

/** SQL for the spec's `status`, generated from the rule in core. */
export const STATUS = `case ${statusCases.join(' ')} end`;
