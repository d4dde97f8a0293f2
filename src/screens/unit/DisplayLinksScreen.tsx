import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faTv } from '@fortawesome/free-solid-svg-icons/faTv';
import { useTranslation } from 'react-i18next';

import type { AccessKeyKind, CredentialsProps } from '@/components/accessKeys/accessKeyKind';
import { AccessKeysScreen } from '@/components/accessKeys/AccessKeysScreen';
import { CopyableValue } from '@/components/CopyableValue';
import { Button } from '@/components/ui';
import { useShareLink } from '@/hooks/useShareLink';

function DisplayCredentials({ createdKey }: CredentialsProps) {
  const { t } = useTranslation();
  const shareLink = useShareLink();

  return (
    <>
      <CopyableValue
        label={t('portal.displayLinks.url')}
        value={createdKey.url}
        hint={t('portal.displayLinks.usage')}
      />
      <Button
        variant="tonal"
        icon={faShareNodes}
        label={t('portal.displayLinks.share')}
        onPress={() => shareLink({ title: createdKey.name, url: createdKey.url })}
      />
    </>
  );
}

const DISPLAY_LINK: AccessKeyKind = {
  resource: 'display-links',
  textKey: 'portal.displayLinks',
  icon: faTv,
  Credentials: DisplayCredentials,
};

export function DisplayLinksScreen() {
  return <AccessKeysScreen kind={DISPLAY_LINK} />;
}
