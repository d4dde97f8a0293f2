import { AppText, Stack } from '@/components/ui';
import { MAX_FIXED_FONT_SCALE } from '@/constants/theme';
import type { PushText } from '@/models/alarm';

/** Replaces `IncidentHeading` until the alarm has loaded. */
export function PushTextHeading({ text }: { text: PushText }) {
  return (
    <Stack gap="xxs">
      <AppText
        variant="rowTitle"
        weight="bold"
        role="heading"
        aria-level={2}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {text.title}
      </AppText>
      <AppText>{text.message}</AppText>
    </Stack>
  );
}
