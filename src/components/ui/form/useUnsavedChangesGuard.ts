import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../overlay/overlayStore';

/**
 * Asks before the screen is removed while `isDirty`. Call the returned function before leaving
 * after a save or a deletion.
 */
export function useUnsavedChangesGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  const confirmDiscard = () =>
    confirmAction({
      title: t('ui.unsavedChanges.title'),
      message: t('ui.unsavedChanges.message'),
      confirmLabel: t('ui.unsavedChanges.discard'),
      cancelLabel: t('ui.unsavedChanges.keepEditing'),
      destructive: true,
    });

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}
