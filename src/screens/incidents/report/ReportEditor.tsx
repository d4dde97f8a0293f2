import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BackHeader, Notice, Screen, SubmitButton } from '@/components/ui';
import { useReportDraft, useSaveReport } from '@/hooks/useReport';
import type { ApiSchema } from '@/models/api';
import { useAppNavigation } from '@/navigation/types';

import { ConflictNotice } from './ConflictNotice';
import { ReportFields } from './ReportFields';

interface ReportEditorProps {
  alarmId?: string;
  serverForm: ApiSchema<'ReportForm'>;
  title: string;
}

export function ReportEditor({ alarmId, serverForm, title }: ReportEditorProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveReport = useSaveReport(alarmId);
  const { readDraft, writeDraft, deleteDraft } = useReportDraft(alarmId);
  const [restoredDraft, setRestoredDraft] = useState(readDraft);
  const { control, handleSubmit, reset, setValue, subscribe } = useForm({
    defaultValues: restoredDraft ?? serverForm.values,
  });
  const editedVersion = useWatch({ control, name: 'version' });
  const hasConflict = editedVersion !== serverForm.values.version && !saveReport.isSuccess;

  const onValuesChange = useEffectEvent(writeDraft);
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => onValuesChange(values) }),
    [subscribe],
  );

  function discardDraft() {
    reset(serverForm.values);
    deleteDraft();
    setRestoredDraft(undefined);
  }

  const submitForm = handleSubmit((values) =>
    saveReport.mutate(values, {
      onSuccess: (incident) => {
        deleteDraft();
        navigation.popTo('Incident', { alarmId: incident.id });
      },
    }),
  );

  const footer = hasConflict ? (
    <ConflictNotice
      onViewSaved={() => alarmId && navigation.push('Incident', { alarmId })}
      onDiscardOwn={discardDraft}
      onKeepOwn={() => setValue('version', serverForm.values.version)}
    />
  ) : (
    <SubmitButton
      label={t('incidents.report.save')}
      loading={saveReport.isPending}
      onPress={submitForm}
    />
  );

  return (
    <Screen header={<BackHeader title={title} />} footer={footer}>
      {restoredDraft && (
        <Notice
          tone="info"
          message={t('incidents.report.draftRestored')}
          action={{ label: t('incidents.report.discardDraft'), onPress: discardDraft }}
        />
      )}
      <ReportFields control={control} serverForm={serverForm} isDepartureRequired={!alarmId} />
    </Screen>
  );
}
