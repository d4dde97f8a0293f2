import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useTranslation } from 'react-i18next';

import type { AccessKeyKind, CredentialsProps } from '@/components/accessKeys/accessKeyKind';
import { AccessKeysScreen } from '@/components/accessKeys/AccessKeysScreen';
import { CopyableValue } from '@/components/CopyableValue';

function IntakeCredentials({ createdKey }: CredentialsProps) {
  const { t } = useTranslation();
  return (
    <>
      <CopyableValue label={t('alarm.intake.key')} value={createdKey.key} />
      <CopyableValue
        label={t('alarm.intake.url')}
        value={createdKey.url}
        hint={t('alarm.intake.usage')}
      />
    </>
  );
}

const INTAKE_KEY: AccessKeyKind = {
  resource: 'intake-keys',
  textKey: 'alarm.intake',
  icon: faKey,
  Credentials: IntakeCredentials,
};

export function IntakeKeysScreen() {
  return <AccessKeysScreen kind={INTAKE_KEY} />;
}
