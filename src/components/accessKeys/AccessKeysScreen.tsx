import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BackHeader,
  EmptyState,
  QueryView,
  RowGroup,
  Screen,
  SubmitButton,
} from '@/components/ui';
import { useAccessKeys } from '@/hooks/useAccessKeys';

import type { AccessKeyKind } from './accessKeyKind';
import { AccessKeyRow } from './AccessKeyRow';
import { NewAccessKeySheet } from './NewAccessKeySheet';

export function AccessKeysScreen({ kind }: { kind: AccessKeyKind }) {
  const { t } = useTranslation();
  const keysQuery = useAccessKeys(kind.resource);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Screen
      header={<BackHeader title={t(`${kind.textKey}.title`)} />}
      footer={
        <SubmitButton
          label={t(`${kind.textKey}.create`)}
          icon={faPlus}
          onPress={() => setIsSheetVisible(true)}
        />
      }
      onRefresh={keysQuery.refetch}
    >
      <QueryView
        query={keysQuery}
        isEmpty={(keys) => keys.length === 0}
        empty={
          <EmptyState
            icon={kind.icon}
            title={t(`${kind.textKey}.emptyTitle`)}
            message={t(`${kind.textKey}.explanation`)}
          />
        }
      >
        {(keys) => (
          <>
            <AppText color="textSecondary">{t(`${kind.textKey}.explanation`)}</AppText>
            <RowGroup>
              {keys.map((accessKey) => (
                <AccessKeyRow key={accessKey.id} kind={kind} accessKey={accessKey} />
              ))}
            </RowGroup>
          </>
        )}
      </QueryView>
      <NewAccessKeySheet
        kind={kind}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
