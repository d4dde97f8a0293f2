import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faShield } from '@fortawesome/free-solid-svg-icons/faShield';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faUserCheck } from '@fortawesome/free-solid-svg-icons/faUserCheck';
import { useTranslation } from 'react-i18next';

import { BrigadeHeading } from '@/components/BrigadeHeading';
import { Chip, Stack, SummaryStrip } from '@/components/ui';
import { useBrigadeRoles } from '@/hooks/useActiveMembership';
import { getKindLabelKey } from '@/models/brigadeKind';
import type { BrigadeCard } from '@/services/brigadeCardService';

function RescueSystemChip({ inRescueSystem }: Pick<BrigadeCard, 'inRescueSystem'>) {
  const { t } = useTranslation();
  if (inRescueSystem === null)
    return <Chip icon={faCircleQuestion} label={t('brigade.rescueSystem.unknown')} />;
  if (!inRescueSystem) return <Chip icon={faShield} label={t('brigade.rescueSystem.outside')} />;
  return <Chip icon={faShieldHalved} tone="success" label={t('brigade.rescueSystem.inside')} />;
}

export function BrigadeSummary({ brigade }: { brigade: BrigadeCard }) {
  const { t } = useTranslation();
  const { isMember } = useBrigadeRoles(brigade.id);
  const { kind, crewCount } = brigade;
  const vehicleCount = brigade.vehicles.length;

  // No register lists vehicles, so an empty list means unknown, not zero.
  const facts = [
    { label: t('brigade.foundedYear'), value: brigade.foundedYear },
    crewCount === null
      ? { label: t('brigade.crewTitle'), value: null }
      : { label: t('brigade.crew', { count: crewCount }), value: crewCount },
    vehicleCount === 0
      ? { label: t('brigade.vehicles'), value: null }
      : { label: t('brigade.vehicleCount', { count: vehicleCount }), value: vehicleCount },
  ];

  return (
    <>
      <BrigadeHeading brigade={brigade} />
      <Stack direction="row" gap="sm" wrap>
        <Chip
          icon={kind === 'PSP' ? faStar : faHeart}
          tone="accent"
          label={t(getKindLabelKey(brigade))}
        />
        <RescueSystemChip inRescueSystem={brigade.inRescueSystem} />
        {isMember && <Chip icon={faUserCheck} label={t('brigade.ownBrigade')} />}
      </Stack>
      <SummaryStrip items={facts} unknownLabel={t('brigade.unknown')} />
    </>
  );
}
