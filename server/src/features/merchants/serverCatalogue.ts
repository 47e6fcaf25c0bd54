import path from 'node:path';
import { shippedPath } from '../../paths';
import type { Services } from '../../platform/services';
import { watchCatalogue, type Catalogue } from './catalogue';

const watchers = new WeakMap<Services, () => Catalogue>();

/** The built-in catalogue, with whatever is now in the data folder's `merchants` folder. */
export function catalogueOf(services: Services): Catalogue {
  const watcher =
    watchers.get(services) ??
    watchCatalogue({
      builtFolder: shippedPath('dist/logos'),
      operatorFolder: path.join(services.settings.dataDir, 'merchants'),
      warn: (message) => services.log.warn(message),
    });
  watchers.set(services, watcher);
  return watcher();
}
