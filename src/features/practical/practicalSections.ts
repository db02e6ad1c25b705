import type { PracticalTopic } from '../../lib/guide/schema';
import type { Hues } from '../../theme/palettes';
import type { IconName } from '../../ui/Icon';

export type PracticalSection = PracticalTopic['section'];

/** In display order. */
export const SECTION_STYLES: readonly { section: PracticalSection; icon: IconName; hueName: keyof Hues }[] = [
  { section: 'transport', icon: 'directions-bus', hueName: 'routes' },
  { section: 'seasons', icon: 'sunny', hueName: 'beach' },
  { section: 'emergency', icon: 'emergency', hueName: 'restaurant' },
];
