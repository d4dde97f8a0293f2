import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { createStyles, sizes, useTheme } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { TIME_ZONE } from '@/models/dates';

import type { DateTimeInputProps } from '../dateTimeInput';

/** Android has no combined picker, so the time dialog follows the date dialog. */
function openAndroidDialogs({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
}: DateTimeInputProps) {
  const openTimeDialog = (date: Date) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: true,
      timeZoneName: TIME_ZONE,
      onValueChange: (_event, dateTime) => onChange(dateTime),
    });

  DateTimePickerAndroid.open({
    mode: 'date',
    value: value ?? new Date(),
    minimumDate,
    maximumDate,
    timeZoneName: TIME_ZONE,
    onValueChange: (_event, date) => (mode === 'date' ? onChange(date) : openTimeDialog(date)),
  });
}

export function PhoneDateTimeInput(props: DateTimeInputProps) {
  const { label, mode, value, onChange, minimumDate, maximumDate } = props;
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useDateFormat();
  const { scheme, colors } = useTheme();
  const language = useLanguage();
  const styles = useStyles();

  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        display="compact"
        mode={mode}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => onChange(date)}
        timeZoneName={TIME_ZONE}
        locale={language === 'pl' ? 'pl-PL' : 'en-GB'}
        themeVariant={scheme}
        accentColor={colors.accent}
      />
    );
  }

  // The iOS picker cannot be empty, so the first press gives it a value.
  const handlePress = () =>
    Platform.OS === 'ios' ? onChange(minimumDate ?? new Date()) : openAndroidDialogs(props);
  const formatValue = mode === 'date' ? formatDate : formatDateTime;
  const text = value ? formatValue(value) : t('common.chooseDate');

  return (
    <Touchable label={`${label}: ${text}`} onPress={handlePress} style={styles.button}>
      <AppText color={value ? 'text' : 'textSecondary'}>{text}</AppText>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  button: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
