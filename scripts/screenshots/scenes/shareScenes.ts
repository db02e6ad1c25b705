import type { Scene } from '../scene';

export const shareScenes: Scene[] = [];
