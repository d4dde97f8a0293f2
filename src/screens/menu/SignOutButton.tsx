import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { useTranslation } from 'react-i18next';

import { Button, confirmAction } from '@/components/ui';
import { useSaveMutation } from '@/hooks/useSaveMutation';
import { useSession } from '@/hooks/useSession';

export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSaveMutation({ mutationFn: useSession().signOut });

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('menu.signOut.title'),
      message: t('menu.signOut.message'),
      confirmLabel: t('menu.signOut.confirm'),
      destructive: true,
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <Button variant="dangerTonal" icon={faRightFromBracket} label={t('menu.signOut.action')} loading={signOut.isPending} onPress={confirmSignOut} />
  );
}
