/** The privacy page, in order. Each `id` is a key under `privacy.sections` or `privacy.topics`. */
export const PRIVACY_SECTIONS = [
  {
    id: 'device',
    topics: [
      { id: 'plans', icon: 'smartphone' },
      { id: 'position', icon: 'my-location' },
    ],
  },
  {
    id: 'hosts',
    topics: [
      { id: 'map', icon: 'map' },
      { id: 'weather', icon: 'wb-sunny' },
      { id: 'guide', icon: 'cloud-download' },
    ],
  },
  {
    id: 'handOffs',
    topics: [
      { id: 'sharing', icon: 'share' },
      { id: 'links', icon: 'directions' },
    ],
  },
] as const;
