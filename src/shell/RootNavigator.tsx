import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootStackParams } from '../navigation/routes';
import { AddStopScreen } from '../screens/AddStopScreen';
import { DriverCardScreen } from '../screens/DriverCardScreen';
import { ImportPlanScreen } from '../screens/ImportPlanScreen';
import { ItineraryDetailScreen } from '../screens/ItineraryDetailScreen';
import { PlaceDetailScreen } from '../screens/PlaceDetailScreen';
import { PlanEditorScreen } from '../screens/PlanEditorScreen';
import { PracticalGuideScreen } from '../screens/PracticalGuideScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SharedPlanScreen } from '../screens/SharedPlanScreen';
import { SourcesScreen } from '../screens/SourcesScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { useTheme } from '../theme/ThemeProvider';
import { OverlayHost } from './OverlayHost';
import { TabNavigator } from './TabNavigator';
import { useAutomaticGuideUpdate } from './useAutomaticGuideUpdate';
import { useIncomingPlanLinks } from './useIncomingPlanLinks';

const RootStack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator({ shouldOpenInitialUrl }: { shouldOpenInitialUrl: boolean }): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  useIncomingPlanLinks(navigationRef, shouldOpenInitialUrl);
  useAutomaticGuideUpdate();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <OverlayHost>
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          <RootStack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
          <RootStack.Screen name="DriverCard" component={DriverCardScreen} />
          <RootStack.Screen name="PracticalGuide" component={PracticalGuideScreen} />
          <RootStack.Screen name="ItineraryDetail" component={ItineraryDetailScreen} />
          <RootStack.Screen name="PlanEditor" component={PlanEditorScreen} />
          <RootStack.Screen name="AddStop" component={AddStopScreen} />
          <RootStack.Screen name="Today" component={TodayScreen} />
          <RootStack.Screen name="ImportPlan" component={ImportPlanScreen} />
          <RootStack.Screen name="SharedPlan" component={SharedPlanScreen} />
          <RootStack.Screen name="Sources" component={SourcesScreen} />
          <RootStack.Screen name="Privacy" component={PrivacyScreen} />
        </RootStack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
