import { Image } from 'expo-image';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EMAIL_PATTERN } from '@/components/forms/rules';
import { BackHeader, Button, Screen, TextField } from '@/components/ui';
import { useRequestSignInCode } from '@/hooks/useSignIn';

import { ProviderButton } from './ProviderButton';
import { SignInError } from './SignInError';
import { StepHeading } from './StepHeading';

import logoImage from '../../../../assets/splash-icon.png';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { email: initialEmail } });
  const codeRequest = useRequestSignInCode();

  const submit = handleSubmit((values) => {
    const email = values.email.trim();
    codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <Screen header={<BackHeader title={t('auth.signIn.header')} />} offlineBanner={false} narrow>
      <Image source={logoImage} accessibilityLabel="" style={styles.logo} />
      <StepHeading title={t('auth.signIn.title')} message={t('auth.signIn.message')} />
      <TextField
        control={control}
        name="email"
        label={t('auth.signIn.email')}
        rules={{
          required: t('auth.signIn.emailInvalid'),
          pattern: { value: EMAIL_PATTERN, message: t('auth.signIn.emailInvalid') },
        }}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      <SignInError error={codeRequest.error} onRetry={submit} />
      <Button label={t('auth.signIn.sendCode')} loading={codeRequest.isPending} onPress={submit} />
      <ProviderButton />
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { width: 64, height: 64 } });
