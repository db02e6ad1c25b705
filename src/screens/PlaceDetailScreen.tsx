import { type ReactElement, useState } from 'react';

import { DirectionsButton } from '../features/common/DirectionsButton';
import { MissingEntryView } from '../features/common/MissingEntryView';
import { PictureScreenLayout } from '../features/common/PictureScreenLayout';
import { FacilitySection } from '../features/places/FacilitySection';
import { FavouriteButton } from '../features/places/FavouriteButton';
import { GuidanceSection } from '../features/places/GuidanceSection';
import { NearbySection } from '../features/places/NearbySection';
import { PlaceGallery } from '../features/places/PlaceGallery';
import { PlaceHeading } from '../features/places/PlaceHeading';
import { PlaceShortcuts } from '../features/places/PlaceShortcuts';
import { PlaceSourcesSection } from '../features/places/PlaceSourcesSection';
import { VisitSection } from '../features/places/VisitSection';
import { AddToPlanSheet } from '../features/plans/AddToPlanSheet';
import { useGuideIndex } from '../hooks/useGuideIndex';
import { useLocalization } from '../i18n/LocalizationProvider';
import { getSourcedGuidance } from '../lib/places/placeDetails';
import type { RootScreenProps } from '../navigation/routes';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { bottomBarStyles } from '../ui/BottomBar';
import { NoticeBanner } from '../ui/NoticeBanner';

export function PlaceDetailScreen({ route }: RootScreenProps<'PlaceDetail'>): ReactElement {
  const { t, localize } = useLocalization();
  const guideIndex = useGuideIndex();
  const [isPlanSheetOpen, setIsPlanSheetOpen] = useState(false);
  const place = guideIndex.placesById.get(route.params.placeId);
  if (!place) return <MissingEntryView />;

  return (
    <PictureScreenLayout
      title={localize(place.name)}
      picture={<PlaceGallery photos={place.photos} />}
      renderActions={(isOverPicture) => <FavouriteButton place={place} isOverPicture={isOverPicture} />}
      footer={
        <>
          <ActionButton
            icon="add"
            label={t('place.addToPlan')}
            onPress={() => setIsPlanSheetOpen(true)}
            style={bottomBarStyles.primaryButton}
          />
          <DirectionsButton placeId={place.id} destination={place} style={bottomBarStyles.secondaryButton} />
        </>
      }
    >
      <PlaceHeading place={place} />
      {place.isBoatOnly && <NoticeBanner tone="info" icon="directions-boat" message={t('directions.boatOnly.title')} />}
      <PlaceShortcuts place={place} />
      <AppText>{localize(place.description)}</AppText>
      <FacilitySection facilities={place.facilities} />
      {getSourcedGuidance(place, guideIndex).map((guidance, index) => (
        <GuidanceSection key={index} guidance={guidance} />
      ))}
      <VisitSection place={place} />
      <NearbySection origin={place} />
      <PlaceSourcesSection place={place} />
      {isPlanSheetOpen && <AddToPlanSheet place={place} onClose={() => setIsPlanSheetOpen(false)} />}
    </PictureScreenLayout>
  );
}
