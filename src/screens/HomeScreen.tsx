import type { ReactElement } from 'react';

import { NextEvents } from '../features/events/NextEvents';
import { FavouritesSection } from '../features/home/FavouritesSection';
import { HomeHero } from '../features/home/HomeHero';
import { HomeLayout } from '../features/home/HomeLayout';
import { HomeTiles } from '../features/home/HomeTiles';
import { PlanDayCard } from '../features/home/PlanDayCard';
import { SearchEntry } from '../features/home/SearchEntry';
import { DraftList } from '../features/plans/DraftList';
import { PracticalLinks } from '../features/practical/PracticalLinks';
import { TodayCard } from '../features/today/TodayCard';
import { WeatherStrip } from '../features/weather/WeatherStrip';

export function HomeScreen(): ReactElement {
  return (
    <HomeLayout hero={<HomeHero />}>
      <SearchEntry />
      <TodayCard />
      <DraftList />
      <WeatherStrip />
      <PlanDayCard />
      <HomeTiles />
      <NextEvents />
      <FavouritesSection />
      <PracticalLinks />
    </HomeLayout>
  );
}
