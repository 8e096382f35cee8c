import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AccountScreen } from '../screens/Account/AccountScreen.js';
import { AssignmentsScreen } from '../screens/Assignments/AssignmentsScreen.js';
import { SyncScreen } from '../screens/Sync/SyncScreen.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Assignments" component={AssignmentsScreen} />
      <Tab.Screen name="Sync" component={SyncScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
