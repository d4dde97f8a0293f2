import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Row, Sheet } from '@/components/ui';
import { useAvailability } from '@/hooks/useAvailability';
import { useDateFormat } from '@/hooks/useDateFormat';

import { AvailabilityForm } from './AvailabilityForm';

export function AvailabilityRow() {
  const { t } = useTranslation();
  const { formatPattern } = useDateFormat();
  const { unavailableUntil, mutation } = useAvailability();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const status = unavailableUntil
    ? t('alarm.availability.until', { time: formatPattern(unavailableUntil, 'd MMM, HH:mm') })
    : t('alarm.availability.available');

  return (
    <>
      <Row
        icon={unavailableUntil ? faBellSlash : faBell}
        title={t('alarm.availability.title')}
        label={`${t('alarm.availability.title')}, ${status}`}
        onPress={() => setIsSheetVisible(true)}
      >
        <AppText
          variant="meta"
          weight={unavailableUntil ? 'semibold' : undefined}
          color={unavailableUntil ? 'warning' : 'textSecondary'}
        >
          {status}
        </AppText>
      </Row>
      <Sheet visible={isSheetVisible} title={t('alarm.availability.title')} onClose={closeSheet}>
        <AvailabilityForm
          unavailableUntil={unavailableUntil}
          isSaving={mutation.isPending}
          onSave={(until) => mutation.mutate(until, { onSuccess: closeSheet })}
        />
      </Sheet>
    </>
  );
}
