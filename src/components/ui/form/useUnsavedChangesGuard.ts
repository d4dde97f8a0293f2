import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { use, useCallback, useEffect, useRef } from 'react';

import { ActiveMembershipContext } from '@/hooks/useActiveMembership';
import { i18n } from '@/locales/i18n';

import { confirmAction } from '../overlay/overlayStore';
import { registerUnsavedForm } from './unsavedForms';

export function confirmDiscard(message = i18n.t('ui.unsavedChanges.message')): Promise<boolean> {
  return confirmAction({
    title: i18n.t('ui.unsavedChanges.title'),
    message,
    confirmLabel: i18n.t('ui.unsavedChanges.discard'),
    cancelLabel: i18n.t('ui.unsavedChanges.keepEditing'),
    destructive: true,
  });
}

/**
 * Asks before the screen is removed while `isDirty`. Call the returned function before leaving
 * after a save or a deletion.
 */
export function useUnsavedChangesGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const brigadeId = use(ActiveMembershipContext)?.membership.brigade.id;
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  // A brigade switch and a page reload unmount the form without a navigation action.
  useEffect(() => {
    if (isDirty) return registerUnsavedForm({ brigadeId });
  }, [isDirty, brigadeId]);

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}
