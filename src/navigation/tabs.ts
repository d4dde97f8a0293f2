import { faBars } from '@fortawesome/free-solid-svg-icons/faBars';
import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';

import { BoardStack } from './BoardStack';
import { IncidentsStack } from './IncidentsStack';
import { MapStack } from './MapStack';
import { MenuStack } from './MenuStack';
import { UnitStack } from './UnitStack';

export const TABS = [
  { name: 'MapTab', component: MapStack, icon: faMap, labelKey: 'common.tabs.map' },
  { name: 'UnitTab', component: UnitStack, icon: faUsers, labelKey: 'common.tabs.unit' },
  {
    name: 'IncidentsTab',
    component: IncidentsStack,
    icon: faFire,
    labelKey: 'common.tabs.incidents',
  },
  { name: 'BoardTab', component: BoardStack, icon: faClipboardList, labelKey: 'common.tabs.board' },
  { name: 'MenuTab', component: MenuStack, icon: faBars, labelKey: 'common.tabs.menu' },
] as const;
