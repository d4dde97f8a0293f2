import { format, parseISO } from 'date-fns';
import type { LocalizedText } from '../../lib/language.ts';
import type { ReminderStage } from './tables.ts';

export const MEDICAL_CHECK_NAME: LocalizedText = { pl: 'Badania lekarskie', en: 'Medical check' };

/** `displayName` is omitted from the title that the record's owner receives. */
export function buildReminderTitle(
  { name, validUntil }: { name: LocalizedText; validUntil: string },
  stage: ReminderStage,
  displayName?: string,
): LocalizedText {
  const date = format(parseISO(validUntil), 'dd.MM.yyyy');
  const prefix = displayName ? `${displayName} – ` : '';
  const isExpired = stage === 'expired';
  return {
    pl: `${prefix}${name.pl}: ważność ${isExpired ? 'minęła' : 'mija'} ${date}`,
    en: `${prefix}${name.en} ${isExpired ? 'expired' : 'expires'} on ${date}`,
  };
}
