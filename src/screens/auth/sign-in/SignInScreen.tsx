import { useState } from 'react';

import { useIsSignedIn } from '@/hooks/useSession';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { ProfileStep } from './ProfileStep';

export function SignInScreen() {
  const isSignedIn = useIsSignedIn();
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  if (isSignedIn) return <ProfileStep />;
  if (isCodeSent) {
    return (
      <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
    );
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}
