import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { REQUIRED_TEXT } from '@/components/forms/rules';
import { AppText, ChoiceField, DateField, TextField } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useLanguage } from '@/hooks/useLanguage';
import { useUpload } from '@/hooks/useUpload';
import {
  deleteQualification,
  saveQualification,
  type MemberDetails,
  type Qualification,
  type QualificationType,
} from '@/services/crewService';

import { UnitFormScreen } from '../form/UnitFormScreen';
import { DocumentField } from './DocumentField';

/** The value of the "Other…" option. No type equals it, because the server trims types. */
const CUSTOM_TYPE = ' custom';

interface QualificationFormProps {
  title: string;
  member: MemberDetails;
  types: QualificationType[];
  qualification?: Qualification;
}

export function QualificationForm({ title, member, types, qualification }: QualificationFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { brigadeId } = useActiveMembership();
  const memberKey = { brigadeId, membershipId: member.membershipId };
  const form = useForm({
    defaultValues: {
      type: qualification?.type ?? '',
      customType: '',
      validUntil: qualification?.validUntil ?? null,
      documentId: qualification?.document?.id ?? null,
    },
  });
  const { control } = form;
  const [selectedType, documentId] = useWatch({ control, name: ['type', 'documentId'] });
  const setDocumentId = (id: string | null) =>
    form.setValue('documentId', id, { shouldDirty: true });
  const upload = useUpload('document', (media) => setDocumentId(media.id));

  // The edited qualification comes first, in its own spelling; the member's other types are taken.
  const unusedTypes = types.filter(
    ({ type }) => !member.qualifications.some((held) => held.type === type),
  );
  const typeOptions = [...(qualification ? [qualification] : []), ...unusedTypes].map(
    ({ type, name }) => ({ value: type, label: name[language] }),
  );
  const showsRenewalHint = !qualification && member.qualifications.length > 0;
  const validityYears = types.find(({ type }) => type === selectedType)?.validityYears;

  return (
    <UnitFormScreen
      title={title}
      form={form}
      save={({ type, customType, ...fields }) =>
        saveQualification(memberKey, qualification?.id, {
          ...fields,
          type: type === CUSTOM_TYPE ? customType : type,
        })
      }
      errorFields={{ QUALIFICATION_EXISTS: selectedType === CUSTOM_TYPE ? 'customType' : 'type' }}
      hasUnfinishedUpload={upload.isUnfinished}
      deletion={
        qualification && {
          title: t('unit.qualifications.deleteTitle'),
          message: t('unit.qualifications.deleteMessage'),
          request: () => deleteQualification(memberKey, qualification.id),
        }
      }
    >
      <AppText variant="section">{member.displayName}</AppText>
      <ChoiceField
        control={control}
        name="type"
        label={t('unit.qualifications.type')}
        hint={showsRenewalHint ? t('unit.qualifications.renewalHint') : undefined}
        options={[
          ...typeOptions,
          { value: CUSTOM_TYPE, label: t('unit.qualifications.otherType') },
        ]}
        rules={{ required: t('unit.qualifications.typeRequired') }}
      />
      {selectedType === CUSTOM_TYPE && (
        <TextField
          control={control}
          name="customType"
          label={t('unit.qualifications.customType')}
          placeholder={t('unit.qualifications.customTypePlaceholder')}
          rules={REQUIRED_TEXT}
          maxLength={60}
          autoFocus
        />
      )}
      <DateField
        control={control}
        name="validUntil"
        label={t('unit.expiry.label')}
        hint={
          validityYears
            ? t('unit.qualifications.validityHint', { count: validityYears })
            : t('unit.qualifications.validUntilHint')
        }
        clearable
      />
      <DocumentField
        upload={upload}
        isAttached={documentId !== null}
        onRemove={() => setDocumentId(null)}
      />
    </UnitFormScreen>
  );
}
