import type { Category, TravelMode } from '../../lib/guide/schema';
import type { IconName } from '../../ui/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  beach: 'beach-access',
  bay: 'waves',
  marina: 'sailing',
  ancientSite: 'account-balance',
  viewpoint: 'landscape',
  restaurant: 'restaurant',
  hotel: 'hotel',
  nightlife: 'nightlife',
  wellness: 'spa',
  service: 'local-hospital',
};

export const MODE_ICONS: Record<TravelMode, IconName> = { walk: 'directions-walk', drive: 'directions-car' };
