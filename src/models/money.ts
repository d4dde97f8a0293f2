import type { Language } from '@/locales/i18n';

const AMOUNT_PATTERN = /^(\d+(?:[.,]\d{1,2})?)\s*(?:zł|pln)?$/i;

/** Reads an amount in złoty as people type it ("25", "25,50 zł"). Returns null for anything else. */
export function parseGrosze(text: string) {
  const amount = AMOUNT_PATTERN.exec(text.trim())?.[1];
  return amount ? Math.round(Number(amount.replace(',', '.')) * 100) : null;
}

export function formatGrosze(grosze: number | null, language: Language) {
  if (grosze === null) return '';
  return (grosze / 100).toLocaleString(language, { minimumFractionDigits: 2, useGrouping: false });
}
