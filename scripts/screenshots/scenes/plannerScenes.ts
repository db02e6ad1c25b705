import type { Scene } from '../scene';

export const plannerScenes: Scene[] = [];
