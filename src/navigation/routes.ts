import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Category, Event, PracticalTopic } from '../lib/guide/schema';
import type { PlaceSnapshot } from '../lib/plan/schema';

export type ExploreStackParams = {
  Home: undefined;
  CategoryList: { category: Category };
  Search: undefined;
  ItineraryList: undefined;
};

export type TabParams = {
  Explore: NavigatorScreenParams<ExploreStackParams> | undefined;
  Map: { placeId?: string; category?: Category } | undefined;
  Plans: undefined;
  Events: { kind?: Event['kind'] } | undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PlaceDetail: { placeId: string };
  /** `placeSnapshot` is shown when the guide no longer lists the place. */
  DriverCard: { placeId: string; placeSnapshot?: PlaceSnapshot };
  PracticalGuide: { section?: PracticalTopic['section'] } | undefined;
  ItineraryDetail: { itineraryId: string };
  PlanEditor: { planId: string };
  AddStop: { planId: string };
  Today: { planId: string };
  ImportPlan: undefined;
  /** `text` is a plan link, or a message that contains one. */
  SharedPlan: { text: string };
  Sources: undefined;
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

export type RootNavigation = NativeStackNavigationProp<RootStackParams>;
