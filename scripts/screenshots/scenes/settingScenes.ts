import type { Scene } from '../scene';

export const settingScenes: Scene[] = [];
