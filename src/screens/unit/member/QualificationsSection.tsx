import { faPaperclip } from '@fortawesome/free-solid-svg-icons/faPaperclip';
import { useTranslation } from 'react-i18next';

import { EmptySection } from '@/components/EmptySection';
import { IconButton, RowAction, RowGroup, Section, Stack } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useDocumentDownload } from '@/hooks/useDocumentDownload';
import { useLanguage } from '@/hooks/useLanguage';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import { useAppNavigation } from '@/navigation/types';
import type { MemberDetails, Qualification } from '@/services/crewService';

import { AddButton } from '../AddButton';
import { ExpiryRow } from './ExpiryRow';

interface QualificationRowProps {
  membershipId: string;
  qualification: Qualification;
}

function QualificationRow({ membershipId, qualification }: QualificationRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDetailRoute = useIsDetailRoute();
  const { brigadeId, isCommander } = useActiveMembership();
  const { formatDate } = useDateFormat();
  const download = useDocumentDownload({ brigadeId, membershipId }, qualification);
  const { id: qualificationId, status, validUntil, document } = qualification;
  const name = qualification.name[useLanguage()];
  const subtitle = validUntil
    ? t(status === 'expired' ? 'unit.expiry.wasValidUntil' : 'unit.expiry.validUntil', {
        date: formatDate(validUntil),
      })
    : t('unit.expiry.unlimited');

  const openForm = () =>
    navigation.navigate('QualificationForm', { membershipId, qualificationId });

  // The button is a sibling of the row, because screen readers skip a button inside another.
  return (
    <Stack direction="row" gap="none">
      <Stack fill>
        <ExpiryRow
          title={name}
          subtitle={subtitle}
          expiry={qualification}
          chevron={isCommander && !document}
          selected={isDetailRoute('QualificationForm', { qualificationId })}
          onPress={isCommander ? openForm : undefined}
        />
      </Stack>
      {document && (
        <RowAction>
          <IconButton
            icon={faPaperclip}
            label={t('unit.qualifications.openDocument', { name })}
            disabled={download.isPending}
            onPress={() => download.mutate(document)}
          />
        </RowAction>
      )}
    </Stack>
  );
}

export function QualificationsSection({ member }: { member: MemberDetails }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { membershipId, qualifications } = member;

  return (
    <Section
      title={t('unit.qualifications.title')}
      action={
        <AddButton
          label={t('unit.qualifications.add')}
          onPress={() => navigation.navigate('QualificationForm', { membershipId })}
        />
      }
    >
      {qualifications.length === 0 ? (
        <EmptySection message={t('unit.qualifications.empty')} />
      ) : (
        <RowGroup>
          {qualifications.map((qualification) => (
            <QualificationRow
              key={qualification.id}
              membershipId={membershipId}
              qualification={qualification}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
