import { faTv } from '@fortawesome/free-solid-svg-icons/faTv';
import { useTranslation } from 'react-i18next';

import type { AccessKeyKind, CredentialsProps } from '@/components/accessKeys/accessKeyKind';
import { AccessKeysScreen } from '@/components/accessKeys/AccessKeysScreen';
import { CopyableValue } from '@/components/CopyableValue';

function DisplayCredentials({ createdKey }: CredentialsProps) {
  const { t } = useTranslation();
  return (
    <CopyableValue
      label={t('portal.displayLinks.url')}
      value={createdKey.url}
      hint={t('portal.displayLinks.usage')}
    />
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
