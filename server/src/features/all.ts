import type { Feature } from '../platform/services';
import { accountEdits } from './accounts/feature';
import { apple } from './apple/feature';
import { auth } from './auth/feature';
import { backups } from './backup/feature';
import { banks } from './banks/feature';
import { billing } from './billing/feature';
import { budgets } from './budgets/feature';
import { categories } from './categories/feature';
import { dataExport } from './export/feature';
import { imports } from './imports/feature';
import { ledgerImport } from './ledgerImport/feature';
import { ledgers } from './ledgers/feature';
import { ledgerTransfers } from './ledgerTransfers/feature';
import { merchants } from './merchants/feature';
import { profile } from './profile/feature';
import { recurring } from './recurring/feature';
import { sharing } from './sharing/feature';
import { statements } from './statements/feature';
import { sync } from './sync/feature';
import { tags } from './tags/feature';
import { transactions } from './transactions/feature';
import { upkeep } from './upkeep/feature';
import { web } from './web/feature';

/** Write hooks run in this order. */
export const features: readonly Feature[] = [
  auth,
  apple,
  profile,
  billing,
  ledgers,
  sharing,
  categories,
  tags,
  transactions,
  ledgerTransfers,
  merchants,
  accountEdits,
  imports,
  budgets,
  banks,
  recurring,
  statements,
  dataExport,
  ledgerImport,
  sync,
  upkeep,
  backups,
  web,
];
