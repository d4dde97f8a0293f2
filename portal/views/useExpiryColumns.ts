import { useTranslation } from 'react-i18next';

import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useExpiryMatrix } from '@/hooks/useCrew';
import { useLanguage } from '@/hooks/useLanguage';
import type { ApiSchema } from '@/models/api';
import type { CrewMember } from '@/services/crewService';

export interface ExpiryColumn {
  key: string;
  title: string;
  /** Null where the member has no such record. */
  getExpiry(member: CrewMember): ApiSchema<'Expiry'> | null;
}

/** One column for each qualification in use, and the medical check for those who may read all. */
export function useExpiryColumns() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { brigadeId, isCommander, isAdmin } = useActiveMembership();
  const query = useExpiryMatrix(brigadeId);
  const { types = [], members = [] } = query.data ?? {};
  const rowsById = new Map(members.map((row) => [row.membershipId, row]));

  const columns = types.map(({ type, name }, index): ExpiryColumn => ({
    key: `qualification:${type}`,
    title: name[language],
    getExpiry: ({ membershipId }) => rowsById.get(membershipId)?.qualifications[index] ?? null,
  }));
  if (isCommander || isAdmin) {
    columns.unshift({
      key: 'medicalCheck',
      title: t('portal.crew.medicalCheck'),
      getExpiry: ({ membershipId }) => rowsById.get(membershipId)?.medicalCheck ?? null,
    });
  }
  return { query, columns };
}
