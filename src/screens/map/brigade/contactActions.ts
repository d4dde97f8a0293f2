import { openURL } from 'expo-linking';
import type { TFunction } from 'i18next';

import { showToast } from '@/components/ui';
import type { BrigadeCard } from '@/services/brigadeCardService';

/** A register may list several numbers in one field; the first is dialled. */
function toPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[;,].*/, '').replace(/[^\d+]/g, '')}`;
}

/** An action is undefined when its address is unknown. */
export function createContactActions({ phone, email }: BrigadeCard, t: TFunction) {
  function openLink(url: string) {
    openURL(url).catch(() => showToast({ tone: 'danger', message: t('brigade.contact.noApp') }));
  }

  return {
    callBrigade: phone ? () => openLink(toPhoneUrl(phone)) : undefined,
    mailBrigade: email ? () => openLink(`mailto:${email}`) : undefined,
  };
}
