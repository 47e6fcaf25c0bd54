import type { Feature } from '../../platform/services';
import { backUpDaily } from './automatic';

export const backups: Feature = { jobs: [backUpDaily] };
