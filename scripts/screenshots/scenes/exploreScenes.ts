import type { Scene } from '../scene';

export const exploreScenes: Scene[] = [];
