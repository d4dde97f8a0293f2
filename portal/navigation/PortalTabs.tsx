import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { MembershipGate } from '@/components/MembershipGate';
import { boardScreens } from '@/navigation/BoardStack';
import { incidentsScreens } from '@/navigation/IncidentsStack';
import { useMenuScreens } from '@/navigation/MenuStack';
import { Stack, stackDefaults } from '@/navigation/stack';
import { TabBar } from '@/navigation/TabBar';
import type { TabParamList } from '@/navigation/types';
import { unitScreens } from '@/navigation/UnitStack';
import { ActiveAlarmBar } from '@/screens/alarm/ActiveAlarmBar';
import { BoardScreen } from '@/screens/board/BoardScreen';
import { UnitScreen } from '@/screens/unit/UnitScreen';

import { Pane } from '../shell/Pane';
import { useHasSidebar } from '../shell/useHasSidebar';
import { BoardOverview } from '../views/BoardOverview';
import { CrewView } from '../views/CrewView';
import { IncidentsView } from '../views/IncidentsView';
import { MenuOverview } from '../views/MenuOverview';
import { PublicMapView } from '../views/PublicMapView';
import { UnitOverview } from '../views/UnitOverview';
import { useIsListPane } from './paneLayout';
import { PaneNavigator } from './PaneNavigator';

const Tab = createBottomTabNavigator<TabParamList>();

/** The navigator only covers an inactive tab, which would leave it in the keyboard's tab order. */
function TabPane({ routeKey, children }: PropsWithChildren<{ routeKey: string }>) {
  const isActive = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return (
    <Pane isHidden={!isActive}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </Pane>
  );
}

function MapPane() {
  return (
    <Stack.Navigator {...stackDefaults}>
      <Stack.Screen name="Map" component={PublicMapView} />
    </Stack.Navigator>
  );
}

function UnitView() {
  return <UnitScreen showsNewAlarmButton={!useHasSidebar()} />;
}

function UnitPanes() {
  return (
    <MembershipGate>
      <PaneNavigator views={{ Unit: UnitView, Crew: CrewView }} overview={<UnitOverview />}>
        {unitScreens}
      </PaneNavigator>
    </MembershipGate>
  );
}

function IncidentsPanes() {
  return (
    <MembershipGate>
      <PaneNavigator views={{ Incidents: IncidentsView }}>{incidentsScreens}</PaneNavigator>
    </MembershipGate>
  );
}

/** Beside the notices, the overview is the calendar. */
function BoardView() {
  return <BoardScreen showsViewSwitch={!useIsListPane()} />;
}

function BoardPanes() {
  return (
    <MembershipGate>
      <PaneNavigator views={{ Board: BoardView }} overview={<BoardOverview />}>
        {boardScreens}
      </PaneNavigator>
    </MembershipGate>
  );
}

function MenuPanes() {
  return <PaneNavigator overview={<MenuOverview />}>{useMenuScreens()}</PaneNavigator>;
}

/** The sidebar selects the tab. A window too narrow for it gets the app's tab bar. */
export function PortalTabs() {
  const hasSidebar = useHasSidebar();

  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabPane routeKey={route.key}>{children}</TabPane>}
      tabBar={(props) =>
        !hasSidebar && (
          <>
            <ActiveAlarmBar />
            <TabBar {...props} />
          </>
        )
      }
    >
      <Tab.Screen name="MapTab" component={MapPane} />
      <Tab.Screen name="UnitTab" component={UnitPanes} />
      <Tab.Screen name="IncidentsTab" component={IncidentsPanes} />
      <Tab.Screen name="BoardTab" component={BoardPanes} />
      <Tab.Screen name="MenuTab" component={MenuPanes} />
    </Tab.Navigator>
  );
}
