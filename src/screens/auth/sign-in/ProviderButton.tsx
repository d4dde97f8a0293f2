import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useClientConfig } from '@/hooks/useClientConfig';
import { useProviderSignIn } from '@/hooks/useSignIn';

/** Renders nothing unless the operator has configured an identity provider. */
export function ProviderButton() {
  const { t } = useTranslation();
  const provider = useClientConfig().data?.identityProviderName;
  const providerSignIn = useProviderSignIn();
  if (!provider) return null;

  return (
    <Button
      variant="outline"
      icon={faKey}
      label={t('auth.signIn.withProvider', { provider })}
      loading={providerSignIn.isPending}
      onPress={() => providerSignIn.mutate()}
    />
  );
}
