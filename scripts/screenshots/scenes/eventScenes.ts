import type { Scene } from '../scene';

export const eventScenes: Scene[] = [];
