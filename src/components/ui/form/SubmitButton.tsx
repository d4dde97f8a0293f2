import { useIsOnline } from '@/hooks/useIsOnline';

import { Button, type ButtonProps } from '../Button';
import { OfflineEditNotice } from '../OfflineEditNotice';
import { Stack } from '../Stack';

/** Offline, the button is disabled and a notice gives the reason. */
export function SubmitButton({ disabled, ...buttonProps }: ButtonProps) {
  const isOnline = useIsOnline();

  return (
    <Stack gap="sm">
      <OfflineEditNotice />
      <Button {...buttonProps} disabled={disabled || !isOnline} />
    </Stack>
  );
}
