import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Button, FormField, Screen, showToast } from '@/components/ui';
import { useRequestSignInCode, useVerifySignInCode } from '@/hooks/useSignIn';
import { toApiError } from '@/services/apiError';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { isAddressLocked, SignInError } from './SignInError';
import { StepHeading } from './StepHeading';

const RESEND_DELAY_SECONDS = 45;
const LOCKOUT_SECONDS = 15 * 60;

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const verification = useVerifySignInCode(email);
  const codeRequest = useRequestSignInCode();
  const isCodeWrong = toApiError(verification.error).code === 'INVALID_CODE';

  function verifyCode(enteredCode: string) {
    codeRequest.reset();
    verification.mutate(enteredCode, {
      // After a network failure the code is still valid, so it stays for the retry.
      onError: (error) => toApiError(error).code === 'INVALID_CODE' && setCode(''),
    });
  }

  function changeCode(enteredCode: string) {
    if (verification.isPending || enteredCode === code) return;
    setCode(enteredCode);
    verification.reset();
    if (enteredCode.length === CODE_LENGTH) verifyCode(enteredCode);
  }

  function resendCode() {
    verification.reset();
    setCode('');
    codeRequest.mutate(email, {
      onSuccess: () => {
        setResendCount(resendCount + 1);
        showToast({ message: t('auth.signIn.codeResent'), tone: 'success' });
      },
    });
  }

  const isLocked = isAddressLocked(verification.error) || isAddressLocked(codeRequest.error);
  return (
    <Screen
      header={<BackHeader title={t('auth.signIn.header')} onBack={onChangeEmail} />}
      offlineBanner={false}
      narrow
    >
      <StepHeading
        title={t('auth.signIn.codeTitle')}
        message={t('auth.signIn.codeMessage', { email })}
      />
      <FormField
        label={t('auth.signIn.code')}
        error={isCodeWrong ? t('auth.errors.INVALID_CODE') : undefined}
      >
        <CodeInput
          label={t('auth.signIn.code')}
          value={code}
          onChange={changeCode}
          hasError={isCodeWrong}
          editable={!isLocked}
        />
      </FormField>
      {!isCodeWrong && <SignInError error={verification.error} onRetry={() => verifyCode(code)} />}
      <SignInError error={codeRequest.error} onRetry={resendCode} />
      <Button
        label={t('auth.signIn.submit')}
        loading={verification.isPending}
        disabled={code.length < CODE_LENGTH || isLocked}
        onPress={() => verifyCode(code)}
      />
      <ResendButton
        key={`${resendCount}-${isLocked}`}
        delaySeconds={isLocked ? LOCKOUT_SECONDS : RESEND_DELAY_SECONDS}
        isSending={codeRequest.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}
