import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toIsoDate } from '@/models/dates';
import type { DateTimeInputProps } from '@/services/device/dateTimeInput';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { IconButton } from '../IconButton';
import { FormField } from './FormField';
import { InputFrame } from './InputFrame';
import { useFormField, type FieldProps } from './useFormField';

type DateFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = FieldProps<
  Values,
  Name
> &
  Pick<DateTimeInputProps, 'minimumDate' | 'maximumDate'> & { clearable?: boolean };

/** The value is a `yyyy-MM-dd` string or null. */
export function DateField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: DateFieldProps<Values, Name>,
) {
  return <DateInputField {...props} mode="date" serialize={toIsoDate} />;
}

/** The value is an ISO 8601 timestamp in UTC, or null. */
export function DateTimeField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: DateFieldProps<Values, Name>,
) {
  return <DateInputField {...props} mode="datetime" serialize={toUtcTimestamp} />;
}

/** Copies `date` first, because a zoned date would print its own offset. */
function toUtcTimestamp(date: Date): string {
  return new Date(date.getTime()).toISOString();
}

function DateInputField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: DateFieldProps<Values, Name> & {
    mode: DateTimeInputProps['mode'];
    serialize: (date: Date) => string;
  },
) {
  const { label, hint, mode, serialize, clearable, minimumDate, maximumDate } = props;
  const { t } = useTranslation();
  const { DateTimeInput } = useDeviceServices();
  const { value, onChange, error } = useFormField(props);

  return (
    <FormField label={label} error={error} hint={hint}>
      <InputFrame hasError={Boolean(error)}>
        <View style={styles.input}>
          <DateTimeInput
            label={label}
            mode={mode}
            value={value ? new Date(value) : null}
            onChange={(date) => onChange(serialize(date))}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
          />
        </View>
        {clearable && value ? (
          <IconButton
            icon={faXmark}
            color="textSecondary"
            label={t('ui.form.clearField', { label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </InputFrame>
    </FormField>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, paddingHorizontal: 14 } });
