import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, PageTitle, Screen, SegmentedControl } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useAppNavigation } from '@/navigation/types';

import { BoardCalendar } from './BoardCalendar';
import { BoardItemList } from './BoardItemList';

const VIEWS = ['notices', 'calendar'] as const;

export function BoardScreen({ showsViewSwitch = true }: { showsViewSwitch?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isCommander } = useActiveMembership();
  const [view, setView] = useState<(typeof VIEWS)[number]>('notices');
  const addButton = isCommander && (
    <IconButton
      icon={faPlus}
      label={t('board.form.newTitle')}
      onPress={() => navigation.navigate('BoardItemForm')}
    />
  );

  return (
    <Screen scroll={false} header={<PageTitle title={t('board.title')} actions={addButton} />}>
      {showsViewSwitch && (
        <SegmentedControl
          label={t('board.view')}
          options={VIEWS.map((value) => ({ value, label: t(`board.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {showsViewSwitch && view === 'calendar' ? <BoardCalendar /> : <BoardItemList />}
    </Screen>
  );
}
