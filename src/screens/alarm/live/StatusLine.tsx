import { AppText, Icon, Stack, type IconDefinition } from '@/components/ui';
import type { ColorName } from '@/constants/theme';

export function StatusLine({
  icon,
  color,
  text,
}: {
  icon: IconDefinition;
  color: ColorName;
  text: string;
}) {
  return (
    <Stack direction="row" gap="sm" role="status" aria-live="polite">
      <Icon icon={icon} size={14} color={color} />
      <Stack fill>
        <AppText variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1.5}>
          {text}
        </AppText>
      </Stack>
    </Stack>
  );
}
