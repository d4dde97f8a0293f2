import { useTranslation } from 'react-i18next';

import { MAX_FIXED_FONT_SCALE, useTheme, type Tone } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';

import { AppText } from './AppText';

/** States when saved data was fetched. `time` is in epoch milliseconds. */
export function UpdateTime({ time, tone }: { time: number; tone: Tone }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatDateTime } = useDateFormat();
  return (
    <AppText variant="caption" tint={tones[tone].text} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
      {t('ui.updatedAt', { time: formatDateTime(time) })}
    </AppText>
  );
}
