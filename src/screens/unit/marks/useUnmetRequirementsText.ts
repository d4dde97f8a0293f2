import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import type { AssignedMark } from '@/services/markService';

/** Returns a function that says why a mark does not apply. Its text is empty for one that does. */
export function useUnmetRequirementsText(): (mark: AssignedMark) => string {
  const { t } = useTranslation();
  const language = useLanguage();

  return ({ unmetRequirements }) => {
    const reasonTexts = (['missing', 'expired'] as const).flatMap((reason) => {
      const names = unmetRequirements
        .filter((requirement) => requirement.reason === reason)
        .map(({ name }) => name[language])
        .join(', ');
      return names ? t(`unit.member.markReasons.${reason}`, { names }) : [];
    });
    return reasonTexts.join('\n');
  };
}
