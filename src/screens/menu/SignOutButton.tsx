import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, confirmAction, showToast } from '@/components/ui';
import { signOut } from '@/services/sessionService';

export function SignOutButton() {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: signOut,
    networkMode: 'always',
    onSuccess: ({ isRevoked }) => {
      if (!isRevoked) showToast({ message: t('menu.signOut.unconfirmed'), tone: 'warning' });
    },
  });

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('menu.signOut.title'),
      message: t('menu.signOut.message'),
      confirmLabel: t('menu.signOut.confirm'),
      destructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <Button
      variant="dangerTonal"
      icon={faRightFromBracket}
      label={t('menu.signOut.action')}
      loading={mutation.isPending}
      onPress={confirmSignOut}
    />
  );
}
