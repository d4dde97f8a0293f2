import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  EmptyState,
  QueryView,
  RowGroup,
  Screen,
  StackHeader,
  SubmitButton,
} from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useIntakeKeys } from '@/hooks/useIntakeKeys';

import { IntakeKeyRow } from './IntakeKeyRow';
import { NewIntakeKeySheet } from './NewIntakeKeySheet';

export function IntakeKeysScreen() {
  const { t } = useTranslation();
  const { brigadeId } = useActiveMembership();
  const keysQuery = useIntakeKeys(brigadeId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Screen
      header={<StackHeader title={t('alarm.intake.title')} />}
      footer={
        <SubmitButton
          label={t('alarm.intake.create')}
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
            icon={faKey}
            title={t('alarm.intake.emptyTitle')}
            message={t('alarm.intake.explanation')}
          />
        }
      >
        {(keys) => (
          <>
            <AppText color="textSecondary">{t('alarm.intake.explanation')}</AppText>
            <RowGroup>
              {keys.map((intakeKey) => (
                <IntakeKeyRow key={intakeKey.id} intakeKey={intakeKey} />
              ))}
            </RowGroup>
          </>
        )}
      </QueryView>
      <NewIntakeKeySheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}
