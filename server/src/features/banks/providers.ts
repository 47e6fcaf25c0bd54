import { DAY_MS } from '@cashflow/core/calendar/dates';
import { ApiError } from '../../platform/errors';
import { spendAllowance } from '../../platform/http/rateLimits';
import type { Services } from '../../platform/services';
import type { BankProvider } from './provider';
import { sandboxProvider } from './sandbox/provider';
import { bankSettings } from './settings';
import { simpleFinProvider } from './simplefin/provider';

/** What SimpleFIN servers expect of a client. They block one that goes far beyond it. */
const SIMPLEFIN_BUDGET = { max: 24, timeWindow: DAY_MS };

async function spendSimpleFinRequest(services: Services, accessUrl: string): Promise<void> {
  try {
    await spendAllowance(services, `simplefin ${accessUrl}`, SIMPLEFIN_BUDGET);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const message = `SimpleFIN allows ${SIMPLEFIN_BUDGET.max} requests a day. Syncing resumes within a day.`;
    throw new ApiError(error.status, error.code, message);
  }
}

/** The providers that are turned on, a real one first. */
export function providersOf(services: Services): BankProvider[] {
  const { sandbox, simpleFinServers } = bankSettings(services.settings);
  const providers: BankProvider[] = [];
  if (simpleFinServers) {
    providers.push(simpleFinProvider(simpleFinServers, (url) => spendSimpleFinRequest(services, url)));
  }
  if (sandbox) providers.push(sandboxProvider);
  return providers;
}

/** With no id, the first that is on. */
export function requireProvider(services: Services, id?: string): BankProvider {
  const provider = providersOf(services).find((candidate) => id === undefined || candidate.id === id);
  if (!provider) throw new ApiError(403, 'bank_off', 'That bank feed is not set up on this server.');
  return provider;
}
