import { shippedPath } from '../../../paths';
import { watchCatalogue } from '../catalogue';

export function builtInCatalogue(operatorFolder = '', warn: (message: string) => void = () => {}) {
  return watchCatalogue({ builtFolder: shippedPath('dist/logos'), operatorFolder, warn })();
}
