import { useMutation } from '@tanstack/react-query';
import type { Api } from '@/lib/api/client';
import { hideError, showError } from '@/lib/feedback/toast';
import { useDevice } from './useDevice';
import { refreshServerQueries } from './useServerQuery';

export interface ServerAction {
  busy: boolean;
  /** Makes an online-only change, then refreshes what the screens show. False if it failed, which it reports itself. */
  run(action: (api: Api) => Promise<unknown>): Promise<boolean>;
}

export function useServerAction(): ServerAction {
  const device = useDevice();
  const { isPending, mutateAsync } = useMutation({
    mutationFn: (action: (api: Api) => Promise<unknown>) => action(device.api),
    onMutate: hideError,
    onError: (error) => showError(error),
    onSuccess: () => Promise.all([device.sync(), refreshServerQueries()]),
  });
  return {
    busy: isPending,
    run: (action) =>
      mutateAsync(action).then(
        () => true,
        () => false,
      ),
  };
}
