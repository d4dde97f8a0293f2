import { confirmDiscard, getUnsavedForms } from '@/components/ui';
import { i18n } from '@/locales/i18n';
import { updateSettings } from '@/services/local/settingsStore';

/** A switch closes the screens of the brigade's tabs, so it first asks about their unsaved forms. */
export async function switchBrigade(brigadeId: string, onSwitch?: () => void): Promise<void> {
  const discardsForm = getUnsavedForms().some(
    (form) => form.brigadeId !== undefined && form.brigadeId !== brigadeId,
  );
  if (discardsForm && !(await confirmDiscard(i18n.t('ui.unsavedChanges.switchBrigade')))) return;
  updateSettings({ selectedBrigadeId: brigadeId });
  onSwitch?.();
}
