import type { Scene } from '../scene';

export const mapScenes: Scene[] = [];
