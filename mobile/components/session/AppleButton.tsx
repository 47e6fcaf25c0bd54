import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServerConfig } from '@/hooks/useServerQuery';
import { showError } from '@/lib/feedback/toast';
import { signInWithApple } from '@/lib/session/appleSignIn';

export function AppleButton(): ReactNode {
  const unavailable = useServerConfig().data?.appleSignIn === false;
  const { isPending, mutate } = useMutation({
    mutationFn: signInWithApple,
    onError: (error): void => showError(error, () => mutate()),
  });
  return (
    <>
      <Button
        kind="tonal"
        icon="apple"
        label="Sign in with Apple"
        disabled={unavailable}
        busy={isPending}
        onPress={mutate}
      />
      {unavailable && (
        <Text variant="caption" tone="muted" align="center">
          Sign in with Apple is not set up on this server.
        </Text>
      )}
    </>
  );
}
