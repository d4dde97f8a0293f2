import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { faFileExcel } from '@fortawesome/free-solid-svg-icons/faFileExcel';
import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Sheet, showActionMenu } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import type { IncidentFilter } from '@/models/incidents';
import { useAppNavigation } from '@/navigation/types';

import { FilterForm } from './FilterForm';

interface IncidentsActionsProps {
  filter: IncidentFilter;
  onChangeFilter(filter: IncidentFilter): void;
}

export function IncidentsActions({ filter, onChangeFilter }: IncidentsActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isCommander, isAdmin } = useActiveMembership();
  const [isFilterVisible, setIsFilterVisible] = useState(false);

  function showMenu() {
    const recordTrip = {
      label: t('incidents.report.manualTitle'),
      icon: faPlus,
      onPress: () => navigation.navigate('Report'),
    };
    const openStatement = {
      label: t('incidents.pay.title'),
      icon: faFileExcel,
      onPress: () => navigation.navigate('PayStatement'),
    };
    const actions = isCommander ? [recordTrip, openStatement] : [openStatement];
    showActionMenu({ title: t('incidents.title'), actions });
  }

  return (
    <>
      <IconButton
        icon={faFilter}
        label={t('incidents.filter.title')}
        onPress={() => setIsFilterVisible(true)}
      />
      {(isCommander || isAdmin) && (
        <IconButton icon={faEllipsisVertical} label={t('ui.more')} onPress={showMenu} />
      )}
      <Sheet
        visible={isFilterVisible}
        title={t('incidents.filter.title')}
        onClose={() => setIsFilterVisible(false)}
      >
        <FilterForm
          filter={filter}
          onApply={(nextFilter) => {
            onChangeFilter(nextFilter);
            setIsFilterVisible(false);
          }}
        />
      </Sheet>
    </>
  );
}
