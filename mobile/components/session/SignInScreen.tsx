import { useState, type ReactNode } from 'react';
import { useBackButton } from '@/components/ui/useBackButton';
import { useSession } from '@/lib/session/store';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { ServerStep } from './ServerStep';

export function SignInScreen({ knownEmail = '' }: { knownEmail?: string }): ReactNode {
  const hasServer = useSession((session) => session.serverUrl !== null);
  const changingServer = useSession((session) => session.changingServer);
  const [step, setStep] = useState<'server' | 'email' | 'code'>(
    hasServer && !changingServer ? 'email' : 'server',
  );
  const [email, setEmail] = useState(knownEmail);
  const askForEmail = (): void => setStep('email');
  const askForCode = (sentTo: string): void => {
    setEmail(sentTo);
    setStep('code');
  };

  // The steps are not routes, so Android's back button would leave the app.
  useBackButton(step !== 'email' && hasServer, askForEmail);

  if (step === 'server') return <ServerStep onDone={askForEmail} />;
  if (step === 'code') return <CodeStep email={email} onChangeEmail={askForEmail} />;
  return <EmailStep email={email} onSent={askForCode} onChangeServer={() => setStep('server')} />;
}
