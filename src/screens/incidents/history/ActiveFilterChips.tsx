import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToggleChip } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { EMPTY_FILTER, type IncidentFilter } from '@/models/incidents';

interface ActiveFilterChipsProps {
  filter: IncidentFilter;
  onChange(filter: IncidentFilter): void;
}

export function ActiveFilterChips({ filter, onChange }: ActiveFilterChipsProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { from, to, incidentClass, isReportMissing } = filter;
  const labels: [keyof IncidentFilter, string | false | null][] = [
    ['from', from && `${t('incidents.period.from')} ${formatDate(from)}`],
    ['to', to && `${t('incidents.period.to')} ${formatDate(to)}`],
    ['incidentClass', incidentClass && t(`ui.incidentClass.${incidentClass}`)],
    ['isReportMissing', isReportMissing && t('incidents.reportMissing')],
  ];
  const chips = labels.flatMap(([name, label]) => (label ? [{ name, label }] : []));
  if (chips.length === 0) return null;

  return (
    <View style={styles.chips}>
      {chips.map(({ name, label }) => (
        <ToggleChip
          key={name}
          label={label}
          icon={faXmark}
          selected
          onPress={() => onChange({ ...filter, [name]: EMPTY_FILTER[name] })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
