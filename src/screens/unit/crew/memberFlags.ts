import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faIdCard } from '@fortawesome/free-solid-svg-icons/faIdCard';
import { faHeartPulse } from '@fortawesome/free-solid-svg-icons/faHeartPulse';

import type { CrewMember } from '@/services/crewService';

const FLAG_TONES = {
  expiring: 'warning',
  expired: 'danger',
  missing: 'neutral',
  blocked: 'danger',
  noDevice: 'neutral',
} as const;

export function getRingFlag({ ringStatus: status }: CrewMember) {
  if (status === null || status === 'ok') return undefined;
  return { key: `unit.crew.ring.${status}`, icon: faBellSlash, tone: FLAG_TONES[status] } as const;
}

function getMedicalFlag({ medicalStatus: status }: CrewMember) {
  if (status === null || status === 'valid') return undefined;
  const key = `unit.crew.medical.${status}` as const;
  return { key, icon: faHeartPulse, tone: FLAG_TONES[status] };
}

function getQualificationFlag({ qualificationStatus: status }: CrewMember) {
  if (status === 'valid') return undefined;
  const key = `unit.crew.qualifications.${status}` as const;
  return { key, icon: faIdCard, tone: FLAG_TONES[status] };
}

/** The problems that the crew list shows for `member`. `key` is the translation key. */
export function listMemberFlags(member: CrewMember) {
  return [getMedicalFlag(member), getQualificationFlag(member), getRingFlag(member)].filter(
    (flag) => flag !== undefined,
  );
}
