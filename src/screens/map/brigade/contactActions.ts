import { openURL } from 'expo-linking';
import type { TFunction } from 'i18next';

import { showToast } from '@/components/ui';
import type { BrigadeCard } from '@/services/brigadeCardService';

/** Nine digits after an optional country code or trunk prefix. */
const POLISH_NUMBER = /^(\+48|0048|48(?=\d{9}$)|0)?\d{9}/;

/** A register may list several numbers or an extension in one field; the first number is dialled. */
function toPhoneUrl(phone: string): string {
  const digits = phone.replace(/[;,].*/, '').replace(/[^\d+]/g, '');
  return `tel:${POLISH_NUMBER.exec(digits)?.[0] ?? digits}`;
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
