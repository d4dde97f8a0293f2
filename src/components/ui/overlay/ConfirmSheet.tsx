import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Stack } from '../Stack';
import type { ConfirmOptions } from './overlayStore';
import { SheetFrame } from './SheetFrame';

interface ConfirmSheetProps {
  options: ConfirmOptions;
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmSheet({ options, onClose }: ConfirmSheetProps) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<boolean | null>(null);

  return (
    <SheetFrame
      visible={answer === null}
      title={options.title}
      onClose={() => onClose(answer ?? false)}
    >
      {options.message ? <AppText>{options.message}</AppText> : null}
      <Stack gap="sm">
        <Button
          label={options.confirmLabel}
          variant={options.destructive ? 'danger' : 'primary'}
          onPress={() => setAnswer(true)}
        />
        <Button
          label={options.cancelLabel ?? t('ui.cancel')}
          variant="outline"
          onPress={() => setAnswer(false)}
        />
      </Stack>
    </SheetFrame>
  );
}
