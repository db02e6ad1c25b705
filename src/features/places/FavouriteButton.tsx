import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Place } from '../../lib/guide/schema';
import { IconButton } from '../../ui/IconButton';

type Props = { place: Place; isOverPicture?: boolean };

export function FavouriteButton({ place, isOverPicture }: Props): ReactElement {
  const { t, localize } = useLocalization();
  const isFavourite = useAppStore('favourites', (state) => state.placeIds.includes(place.id));
  const toggleFavourite = useAppStore('favourites', (state) => state.toggleFavourite);
  return (
    <IconButton
      icon={isFavourite ? 'favorite' : 'favorite-border'}
      color={isFavourite ? 'favourite' : 'textSecondary'}
      label={t(isFavourite ? 'common.removeFavourite' : 'common.addFavourite', { name: localize(place.name) })}
      isOverPicture={isOverPicture}
      onPress={() => {
        toggleFavourite(place.id);
        void selectionAsync();
      }}
    />
  );
}
