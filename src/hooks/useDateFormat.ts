import { useMemo } from 'react';

import { useLanguage } from '@/hooks/useLanguage';
import { createDateFormatters, type DateFormatters } from '@/models/dates';

export function useDateFormat(): DateFormatters {
  const language = useLanguage();
  return useMemo(() => createDateFormatters(language), [language]);
}
