import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { REQUIRED_TEXT } from '@/components/forms/rules';
import { ChoiceField, TextField } from '@/components/ui';
import { MARK_COLORS } from '@/constants/theme';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useLanguage } from '@/hooks/useLanguage';
import type { QualificationType } from '@/services/crewService';
import { deleteMark, saveMark, type FunctionMark } from '@/services/markService';

import { UnitFormScreen } from '../form/UnitFormScreen';
import { ColorPicker } from './ColorPicker';
import { MarkPreview } from './MarkPreview';

function splitNames(text: string): string[] {
  return text
    .split(/[,;]/)
    .map((name) => name.trim())
    .filter(Boolean);
}

interface MarkFormProps {
  title: string;
  types: QualificationType[];
  mark?: FunctionMark;
}

export function MarkForm({ title, types, mark }: MarkFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { brigadeId } = useActiveMembership();
  const form = useForm({
    defaultValues: {
      label: mark?.label ?? '',
      name: mark?.name ?? '',
      color: mark?.color ?? MARK_COLORS[0],
      requiredQualTypes: mark?.requiredQualTypes ?? [],
      customTypes: '',
    },
  });
  const { control } = form;
  const label = useWatch({ control, name: 'label' });
  const { field: colorField } = useController({ control, name: 'color' });

  return (
    <UnitFormScreen
      title={title}
      form={form}
      save={({ customTypes, requiredQualTypes, ...fields }) =>
        saveMark(brigadeId, mark?.id, {
          ...fields,
          requiredQualTypes: [...requiredQualTypes, ...splitNames(customTypes)],
        })
      }
      errorFields={{ MARK_LABEL_TAKEN: 'label' }}
      deletion={
        mark && {
          title: t('unit.marks.deleteTitle', { label: mark.label }),
          message: t('unit.marks.deleteMessage'),
          request: () => deleteMark(brigadeId, mark.id),
        }
      }
    >
      <MarkPreview label={label} color={colorField.value} />
      <TextField
        control={control}
        name="label"
        label={t('unit.marks.label')}
        hint={t('unit.marks.labelHint')}
        rules={REQUIRED_TEXT}
        maxLength={4}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="name"
        label={t('unit.marks.name')}
        placeholder={t('unit.marks.namePlaceholder')}
        maxLength={40}
      />
      <ColorPicker value={colorField.value} onChange={colorField.onChange} />
      <ChoiceField
        control={control}
        name="requiredQualTypes"
        label={t('unit.marks.requirements')}
        options={types.map(({ type, name }) => ({ value: type, label: name[language] }))}
        multiple
      />
      <TextField
        control={control}
        name="customTypes"
        label={t('unit.marks.customRequirement')}
        hint={t('unit.marks.customRequirementHint')}
        placeholder={t('unit.qualifications.customTypePlaceholder')}
        maxLength={60}
      />
    </UnitFormScreen>
  );
}
