import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { useInterruptedPick } from '../hooks/useInterruptedPick';
import { useProfile } from '../hooks/useProfile';
import { focusTab, tabBlurred } from '../redux/hiddenTabs';
import { useAppDispatch } from '../redux/hooks';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LeadsScreen } from '../screens/Leads/LeadsScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { TasksScreen } from '../screens/Tasks/TasksScreen';
import { VehiclesScreen } from '../screens/Vehicles/VehiclesScreen';
import type { TabParamList } from '../types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { role, permissions } = useProfile();
  const dispatch = useAppDispatch();
  useInterruptedPick();
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({
        focus: () => dispatch(focusTab(route.name)),
        blur: () => dispatch(tabBlurred(route.name)),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      {/* A role change resets these tabs, because the new role may not be allowed to use their filters. */}
      <Tab.Group navigationKey={role}>
        <Tab.Screen name="Leads" component={LeadsScreen} />
        <Tab.Screen name="Vehicles" component={VehiclesScreen} />
        <Tab.Screen name="Tasks" component={TasksScreen} />
      </Tab.Group>
      {permissions.canViewReports && <Tab.Screen name="Dashboard" component={DashboardScreen} />}
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
