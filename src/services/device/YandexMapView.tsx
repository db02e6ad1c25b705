import type { ComponentType } from 'react';

import type { MapViewProps } from '../mapView';

export function createYandexMapView(_settings: { apiKey?: string; refererUrl?: string }): ComponentType<MapViewProps> {
  return () => null;
}
