import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faTags } from '@fortawesome/free-solid-svg-icons/faTags';
import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { useTranslation } from 'react-i18next';

import { Badge, Chip, Row, RowGroup } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useJoinRequests } from '@/hooks/useJoinRequests';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import { useAppNavigation } from '@/navigation/types';
import type { UnitSummary } from '@/services/crewService';

function CrewSectionRow({ summary }: { summary: UnitSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDetailRoute = useIsDetailRoute();
  const count = summary.expiringMedicalCheckCount + summary.expiredMedicalCheckCount;
  const tone = summary.expiredMedicalCheckCount > 0 ? 'danger' : 'warning';
  const title = t('unit.crew.title');
  const subtitle = t('unit.summary.memberCount', { count: summary.memberCount });
  const hasDueChecks = count > 0;

  return (
    <Row
      icon={faUsers}
      title={title}
      subtitle={subtitle}
      label={
        hasDueChecks
          ? `${title}, ${subtitle}, ${t('unit.summary.checksDue', { count })}`
          : undefined
      }
      trailing={
        hasDueChecks && (
          <Chip size="small" tone={tone} label={t('unit.summary.checkCount', { count })} />
        )
      }
      selected={isDetailRoute('Crew')}
      onPress={() => navigation.navigate('Crew')}
    />
  );
}

export function UnitSections({ summary }: { summary: UnitSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDetailRoute = useIsDetailRoute();
  const { brigadeId, isAdmin } = useActiveMembership();
  const joinRequestCount = useJoinRequests(brigadeId, { enabled: isAdmin }).data?.length ?? 0;
  const { photoCount } = summary;

  return (
    <RowGroup>
      <CrewSectionRow summary={summary} />
      <Row
        icon={faTruck}
        title={t('unit.vehicles.title')}
        subtitle={summary.vehicleNames.join(' · ') || t('unit.vehicles.emptyTitle')}
        selected={isDetailRoute('Vehicles')}
        onPress={() => navigation.navigate('Vehicles')}
      />
      <Row
        icon={faImage}
        title={t('unit.details.title')}
        subtitle={photoCount > 0 ? t('unit.summary.photoCount', { count: photoCount }) : null}
        selected={isDetailRoute('BrigadeDetails')}
        onPress={() => navigation.navigate('BrigadeDetails')}
      />
      <Row
        icon={faTags}
        title={t('unit.marks.title')}
        subtitle={summary.markLabels.join(', ') || t('unit.marks.emptyTitle')}
        selected={isDetailRoute('Marks')}
        onPress={() => navigation.navigate('Marks')}
      />
      {isAdmin && (
        <Row
          icon={faUserPlus}
          title={t('unit.summary.joinRequests')}
          label={`${t('unit.summary.joinRequests')}, ${joinRequestCount}`}
          trailing={<Badge count={joinRequestCount} />}
          selected={isDetailRoute('JoinRequests')}
          onPress={() => navigation.navigate('JoinRequests')}
        />
      )}
    </RowGroup>
  );
}
