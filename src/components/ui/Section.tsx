import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Stack } from './Stack';

interface SectionProps {
  title: string;
  /** Shown opposite the title, such as an `IconButton`. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Stack gap="sm">
      <Stack direction="row">
        <Stack fill>
          <AppText variant="section" role="heading" aria-level={2}>
            {title}
          </AppText>
        </Stack>
        {action}
      </Stack>
      {children}
    </Stack>
  );
}
