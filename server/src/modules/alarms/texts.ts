import type { Language, LocalizedText } from '../../lib/language.ts';
import type { AlarmRow } from './tables.ts';

const TEST_LABELS = { pl: 'PRÓBA', en: 'TEST' };
const CLOSED_LABELS = { pl: 'Koniec alarmu', en: 'Stand down' };
const NO_ADDRESS_TEXTS = { pl: 'Brak adresu', en: 'No address' };

function localizeText(getText: (language: Language) => string): LocalizedText {
  return { pl: getText('pl'), en: getText('en') };
}

export function getAlarmTitle({ type, isTest }: AlarmRow) {
  return localizeText((language) => (isTest ? `${TEST_LABELS[language]}: ${type}` : type));
}

export function getAlarmClosedTitle(alarm: AlarmRow) {
  const alarmTitle = getAlarmTitle(alarm);
  return localizeText((language) => `${CLOSED_LABELS[language]}: ${alarmTitle[language]}`);
}

/** Names the brigade, because a user can belong to three. */
export function getPushMessage({ address, description }: AlarmRow, brigadeName: string) {
  return localizeText((language) =>
    [`${brigadeName} · ${address || NO_ADDRESS_TEXTS[language]}`, description].join('\n').trim(),
  );
}

export function getInboxTitle(alarm: AlarmRow) {
  const alarmTitle = getAlarmTitle(alarm);
  return localizeText((language) =>
    [alarmTitle[language], alarm.address].filter(Boolean).join(' · '),
  );
}

export function getDroppedAssignmentTitle(role: 'driver' | 'commander', memberName: string) {
  return role === 'driver'
    ? {
        pl: `Brak kierowcy: ${memberName} nie jedzie`,
        en: `No driver: ${memberName} is not coming`,
      }
    : {
        pl: `Brak dowódcy: ${memberName} nie jedzie`,
        en: `No commander: ${memberName} is not coming`,
      };
}
