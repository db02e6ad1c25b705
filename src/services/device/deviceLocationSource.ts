import type { LocationSource } from '../locationSource';

export const deviceLocationSource: LocationSource = {};
