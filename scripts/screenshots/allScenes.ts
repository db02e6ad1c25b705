import type { Scene } from './scene';
import { eventScenes } from './scenes/eventScenes';
import { exploreScenes } from './scenes/exploreScenes';
import { mapScenes } from './scenes/mapScenes';
import { plannerScenes } from './scenes/plannerScenes';
import { planScenes } from './scenes/planScenes';
import { settingScenes } from './scenes/settingScenes';
import { shareScenes } from './scenes/shareScenes';
import { todayScenes } from './scenes/todayScenes';

export const ALL_SCENES: Scene[] = [
  ...exploreScenes,
  ...eventScenes,
  ...planScenes,
  ...plannerScenes,
  ...shareScenes,
  ...todayScenes,
  ...mapScenes,
  ...settingScenes,
];
