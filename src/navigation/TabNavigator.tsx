import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { useProfile } from '../hooks/useProfile';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LeadsScreen } from '../screens/Leads/LeadsScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { TasksScreen } from '../screens/Tasks/TasksScreen';
import { VehiclesScreen } from '../screens/Vehicles/VehiclesScreen';
import type { TabParamList } from '../types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { canViewReports } = useProfile().permissions;
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Leads" component={LeadsScreen} />
      <Tab.Screen name="Vehicles" component={VehiclesScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      {canViewReports && <Tab.Screen name="Dashboard" component={DashboardScreen} />}
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
