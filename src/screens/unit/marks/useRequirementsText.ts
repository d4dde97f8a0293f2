import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import type { FunctionMark } from '@/services/markService';

/** Returns a function that describes which qualifications a mark requires. */
export function useRequirementsText(): (mark: FunctionMark) => string {
  const { t } = useTranslation();
  const language = useLanguage();

  return ({ requiredQualNames }) => {
    const names = requiredQualNames.map((name) => name[language]).join(', ');
    return names ? t('unit.marks.requires', { names }) : t('unit.marks.noRequirements');
  };
}
