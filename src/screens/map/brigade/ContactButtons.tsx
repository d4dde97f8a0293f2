import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { useTranslation } from 'react-i18next';

import { Button, Stack } from '@/components/ui';
import type { BrigadeCard } from '@/services/brigadeCardService';

import { createContactActions } from './contactActions';

export function ContactButtons({ brigade }: { brigade: BrigadeCard }) {
  const { t } = useTranslation();
  const { callBrigade, mailBrigade } = createContactActions(brigade, t);
  if (!callBrigade && !mailBrigade) return null;

  return (
    <Stack direction="row">
      {callBrigade && (
        <Button
          fill
          variant="tonal"
          icon={faPhone}
          label={t('brigade.contact.call')}
          onPress={callBrigade}
        />
      )}
      {mailBrigade && (
        <Button
          fill
          variant="tonal"
          icon={faEnvelope}
          label={t('brigade.contact.mail')}
          onPress={mailBrigade}
        />
      )}
    </Stack>
  );
}
