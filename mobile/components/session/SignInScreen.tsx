import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useSession } from '@/lib/session/store';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { ServerStep } from './ServerStep';

export function SignInScreen({ knownEmail = '' }: { knownEmail?: string }): ReactNode {
  const hasServer = useSession((session) => session.serverUrl !== null);
  const [step, setStep] = useState<'server' | 'email' | 'code'>(hasServer ? 'email' : 'server');
  const [email, setEmail] = useState(knownEmail);
  const askForEmail = (): void => setStep('email');
  const askForCode = (sentTo: string): void => {
    setEmail(sentTo);
    setStep('code');
  };

  // The steps are not routes, so Android's back button would leave the app.
  useEffect(() => {
    if (Platform.OS !== 'android' || step === 'email' || !hasServer) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep('email');
      return true;
    });
    return () => subscription.remove();
  }, [step, hasServer]);

  if (step === 'server') return <ServerStep onDone={askForEmail} />;
  if (step === 'code') return <CodeStep email={email} onChangeEmail={askForEmail} />;
  return <EmailStep email={email} onSent={askForCode} onChangeServer={() => setStep('server')} />;
}
