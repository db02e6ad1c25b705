import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { ExploreStackParams, TabParams } from '../navigation/routes';
import { CategoryListScreen } from '../screens/CategoryListScreen';
import { EventsScreen } from '../screens/EventsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ItineraryListScreen } from '../screens/ItineraryListScreen';
import { MapScreen } from '../screens/MapScreen';
import { MyPlansScreen } from '../screens/MyPlansScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();
const ExploreStack = createNativeStackNavigator<ExploreStackParams>();

/** A tab mounts when it is first opened and then stays mounted, so the map loads at most once. */
export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Explore" component={ExploreNavigator} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Plans" component={MyPlansScreen} />
      <Tabs.Screen name="Events" component={EventsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

function ExploreNavigator(): ReactElement {
  return (
    <ExploreStack.Navigator screenOptions={{ headerShown: false }}>
      <ExploreStack.Screen name="Home" component={HomeScreen} />
      <ExploreStack.Screen name="CategoryList" component={CategoryListScreen} />
      <ExploreStack.Screen name="Search" component={SearchScreen} />
      <ExploreStack.Screen name="ItineraryList" component={ItineraryListScreen} />
    </ExploreStack.Navigator>
  );
}
