import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import en from '@/locales/en.json';
import { toApiError } from '@/services/apiError';

/** Returns a function that translates any thrown value by its API error code. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const { code } = toApiError(error);
      const keys = Object.keys(en).map((feature) => `${feature}.errors.${code}`);
      return t(keys, { defaultValue: t('common.errors.UNKNOWN') });
    },
    [t],
  );
}
