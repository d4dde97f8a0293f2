import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { Stack } from '../Stack';

interface FormFieldProps {
  label?: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

export function FormField({ label, error, hint, children }: FormFieldProps) {
  return (
    <Stack gap="xs">
      {label ? (
        <AppText variant="meta" weight="semibold" color="textSecondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText variant="meta" color="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="meta" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </Stack>
  );
}
