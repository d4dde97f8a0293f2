import { useQueryClient } from '@tanstack/react-query';

import { BrigadeSwitcher } from '@/components/BrigadeSwitcher';
import { QueryView, Screen } from '@/components/ui';
import { brigadeKeys } from '@/hooks/brigadeKeys';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useUnitSummary } from '@/hooks/useCrew';
import { AlertWarning } from '@/screens/alarm/AlertWarning';
import { NewAlarmButton } from '@/screens/alarm/NewAlarmButton';

import { AlarmSettings } from './AlarmSettings';
import { UnitCounts } from './UnitCounts';
import { UnitSections } from './UnitSections';
import { UnreachableNotice } from './UnreachableNotice';

/** `showsNewAlarmButton` is false where the navigation has such a button. */
export function UnitScreen({ showsNewAlarmButton = true }) {
  const { brigadeId, isCommander } = useActiveMembership();
  const summaryQuery = useUnitSummary(brigadeId);
  const queryClient = useQueryClient();

  return (
    <Screen
      header={<BrigadeSwitcher />}
      footer={isCommander && showsNewAlarmButton && <NewAlarmButton />}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: brigadeKeys.detail(brigadeId) })}
    >
      <AlertWarning />
      <QueryView query={summaryQuery}>
        {(summary) => (
          <>
            <UnitCounts summary={summary} />
            <UnreachableNotice count={summary.unreachableCount} />
            <UnitSections summary={summary} />
          </>
        )}
      </QueryView>
      <AlarmSettings />
    </Screen>
  );
}
