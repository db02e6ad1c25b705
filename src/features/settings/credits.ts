/** Third-party data and assets. Each `id` is a key under `credits.uses`; names are never translated. */
export const CREDITS = [
  { id: 'openStreetMap', title: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'pleiades', title: 'Pleiades', url: 'https://pleiades.stoa.org/' },
  { id: 'geoNames', title: 'GeoNames', url: 'https://www.geonames.org/' },
  { id: 'wikivoyage', title: 'Wikivoyage', url: 'https://en.wikivoyage.org/wiki/Wikivoyage:Copyleft' },
  { id: 'openMeteo', title: 'Open-Meteo', url: 'https://open-meteo.com/en/licence' },
  { id: 'creativeCommons', title: 'Creative Commons', url: 'https://creativecommons.org/licenses/by/4.0/' },
  { id: 'yandexMaps', title: 'Yandex Maps', url: 'https://yandex.ru/legal/maps_api/' },
  { id: 'inter', title: 'Inter', url: 'https://github.com/rsms/inter' },
  { id: 'materialIcons', title: 'Material Icons', url: 'https://github.com/google/material-design-icons' },
] as const;

export type Credit = (typeof CREDITS)[number];
