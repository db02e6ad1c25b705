import type { Event } from '../../lib/guide/schema';
import type { Hues } from '../../theme/palettes';
import type { IconName } from '../../ui/Icon';

export type EventKind = NonNullable<Event['kind']>;

export const EVENT_KINDS: readonly EventKind[] = ['festival', 'market', 'holiday'];

type KindStyle = { icon: IconName; hueName: keyof Hues };

const KIND_STYLES: Record<EventKind, KindStyle> = {
  festival: { icon: 'celebration', hueName: 'events' },
  market: { icon: 'storefront', hueName: 'wellness' },
  holiday: { icon: 'flag', hueName: 'hotel' },
};

export function getKindStyle(kind: EventKind | undefined): KindStyle {
  return kind === undefined ? { icon: 'event', hueName: 'events' } : KIND_STYLES[kind];
}
