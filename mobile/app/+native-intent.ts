import { isReturnLink } from '@/lib/platform/returnLinks';
import { followWidgetLink } from '@/widgets/followLink';

export function redirectSystemPath(link: {
  path: string;
  initial: boolean;
}): Promise<string> | string | null {
  // Android hands return links to the router too, which would cover the screen that is waiting.
  return !link.initial && isReturnLink(link.path) ? null : followWidgetLink(link);
}
