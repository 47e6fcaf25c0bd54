import type { Feature } from '../../platform/services';
import { keepSidesInStep, noteSides } from './inStep';
import { ledgerTransferRoutes } from './routes';

export const ledgerTransfers: Feature = {
  routes: ledgerTransferRoutes,
  hooks: { transaction: { before: noteSides }, finish: keepSidesInStep },
};
