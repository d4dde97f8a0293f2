import { authScreens } from '@/navigation/authScreens';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { renderAlarmLayout, Stack } from '@/navigation/stack';
import { NewAlarmScreen } from '@/screens/alarm/form/NewAlarmScreen';
import { AlarmScreen } from '@/screens/alarm/respond/AlarmScreen';

import { BrigadePanel } from '../views/BrigadePanel';
import { LiveAlarmView } from '../views/LiveAlarmView';
import { PortalTabs } from './PortalTabs';
import { WorkspaceNavigator } from './WorkspaceNavigator';

/** Has the app's root routes except Guidance and AlertCheck, which need a phone. */
export function PortalNavigator() {
  return (
    <NavigationRoot>
      <WorkspaceNavigator>
        <Stack.Screen name="Tabs" component={PortalTabs} />
        <Stack.Screen name="BrigadeCard" component={BrigadePanel} />
        <Stack.Screen name="NewAlarm" component={NewAlarmScreen} />
        <Stack.Screen name="Alarm" component={AlarmScreen} layout={renderAlarmLayout} />
        <Stack.Screen name="LiveAlarm" component={LiveAlarmView} layout={renderAlarmLayout} />
        {authScreens}
      </WorkspaceNavigator>
    </NavigationRoot>
  );
}
