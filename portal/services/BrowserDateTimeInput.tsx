import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ChangeEvent, CSSProperties } from 'react';

import { fontFamilies, sizes, useTheme } from '@/constants/theme';
import { TIME_ZONE, toWarsawDate } from '@/models/dates';
import type { DateTimeInputProps } from '@/services/device/dateTimeInput';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.touchTarget,
  padding: 0,
  border: 'none',
  background: 'transparent',
  fontFamily: fontFamilies.regular,
  fontSize: 16,
};

export function BrowserDateTimeInput(props: DateTimeInputProps) {
  const { label, mode, value, onChange, minimumDate, maximumDate } = props;
  const { scheme, colors } = useTheme();
  const { type, pattern } = INPUT_FORMATS[mode];
  const formatValue = (date?: Date | null) => (date ? format(toWarsawDate(date), pattern) : '');

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    const timestamp = parseISO(target.value, { in: tz(TIME_ZONE) }).getTime();
    if (!Number.isNaN(timestamp)) onChange(new Date(timestamp));
  }

  return (
    <input
      aria-label={label}
      type={type}
      value={formatValue(value)}
      min={formatValue(minimumDate)}
      max={formatValue(maximumDate)}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, color: colors.text, colorScheme: scheme }}
    />
  );
}
