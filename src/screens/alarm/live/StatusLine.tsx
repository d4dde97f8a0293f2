import { AppText, Icon, Stack, type IconDefinition } from '@/components/ui';
import { MAX_FIXED_FONT_SCALE, type ColorName } from '@/constants/theme';

interface StatusLineProps {
  icon: IconDefinition;
  color: ColorName;
  text: string;
}

export function StatusLine({ icon, color, text }: StatusLineProps) {
  return (
    <Stack direction="row" gap="sm" role="status" aria-live="polite">
      <Icon icon={icon} size={14} color={color} />
      <Stack fill>
        <AppText
          variant="caption"
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {text}
        </AppText>
      </Stack>
    </Stack>
  );
}
