import { useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IncidentClassTile } from '@/components/IncidentClassTile';
import { FormField, Stack, TextField, ToggleChip, Touchable } from '@/components/ui';
import { createStyles, radii, spacing } from '@/constants/theme';

import { MAX_TYPE_LENGTH, type AlarmFormValues } from './alarmFormValues';
import { DISPATCHED_CLASSES, findPresetClass, listPresets } from './incidentPresets';

export function IncidentTypeFields({ form }: { form: UseFormReturn<AlarmFormValues> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, setValue } = form;
  const [type, selectedClass] = useWatch({ control, name: ['type', 'incidentClass'] });
  const presets = listPresets(selectedClass, t);
  const hasChosenClass = useRef(false);

  function selectClass(incidentClass: AlarmFormValues['incidentClass']) {
    hasChosenClass.current = true;
    if (incidentClass === selectedClass) return;
    // A preset of the previous class would contradict the new one; typed text is kept.
    if (presets.includes(type)) setValue('type', '');
    setValue('incidentClass', incidentClass, { shouldDirty: true });
  }

  function suggestClass() {
    const presetClass = findPresetClass(form.getValues('type'), t);
    if (presetClass && !hasChosenClass.current)
      setValue('incidentClass', presetClass, { shouldDirty: true });
  }

  return (
    <Stack>
      <Stack
        direction="row"
        gap="xs"
        align="stretch"
        role="radiogroup"
        aria-label={t('alarm.form.class')}
      >
        {DISPATCHED_CLASSES.map((incidentClass) => (
          <Touchable
            key={incidentClass}
            role="radio"
            label={t(`ui.incidentClass.${incidentClass}`)}
            aria-checked={incidentClass === selectedClass}
            onPress={() => selectClass(incidentClass)}
            style={[styles.classOption, incidentClass === selectedClass && styles.selected]}
          >
            <IncidentClassTile incidentClass={incidentClass} size={44} />
          </Touchable>
        ))}
      </Stack>
      <FormField label={t(`ui.incidentClass.${selectedClass}`)}>
        <View
          role="radiogroup"
          aria-label={t(`ui.incidentClass.${selectedClass}`)}
          style={styles.presets}
        >
          {presets.map((preset) => (
            <ToggleChip
              key={preset}
              role="radio"
              label={preset}
              selected={preset === type}
              onPress={() => setValue('type', preset, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </View>
      </FormField>
      <TextField
        control={control}
        name="type"
        label={t('alarm.form.type')}
        placeholder={t('alarm.form.typePlaceholder')}
        maxLength={MAX_TYPE_LENGTH}
        rules={{
          onChange: suggestClass,
          validate: (value) => value.trim() !== '' || t('alarm.form.typeRequired'),
        }}
      />
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  classOption: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
