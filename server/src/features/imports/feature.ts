import type { Feature } from '../../platform/services';
import { joinHooks } from './joins/hooks';

export const imports: Feature = { hooks: { transaction: joinHooks } };
