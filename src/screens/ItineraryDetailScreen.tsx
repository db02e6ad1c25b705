import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { ChangeWarning } from '../features/common/ChangeWarning';
import { GuidePicture } from '../features/common/GuidePicture';
import { MissingEntryView } from '../features/common/MissingEntryView';
import { PictureCaption } from '../features/common/PictureCaption';
import { PictureScreenLayout } from '../features/common/PictureScreenLayout';
import { PlanTimeline } from '../features/common/PlanTimeline';
import { RouteSummaryCard } from '../features/common/RouteSummaryCard';
import { useEditNewPlan } from '../features/common/useEditNewPlan';
import { ItineraryFacts } from '../features/itineraries/ItineraryFacts';
import { useGuideIndex } from '../hooks/useGuideIndex';
import { useLocalization } from '../i18n/LocalizationProvider';
import type { Itinerary } from '../lib/guide/schema';
import { getOldestCheckDate } from '../lib/itinerary/itineraries';
import { createPlanFromItinerary, getItineraryContent } from '../lib/plan/createPlan';
import type { RootScreenProps } from '../navigation/routes';
import { useServices } from '../services/ServicesContext';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { bottomBarStyles } from '../ui/BottomBar';

export function ItineraryDetailScreen({ route }: RootScreenProps<'ItineraryDetail'>): ReactElement {
  const itinerary = useGuideIndex().itinerariesById.get(route.params.itineraryId);
  return itinerary ? <ItineraryDetail itinerary={itinerary} /> : <MissingEntryView />;
}

function ItineraryDetail({ itinerary }: { itinerary: Itinerary }): ReactElement {
  const { t, localize, language } = useLocalization();
  const { clock } = useServices();
  const guideIndex = useGuideIndex();
  const editNewPlan = useEditNewPlan();
  const content = useMemo(
    () => getItineraryContent(itinerary, guideIndex, language),
    [itinerary, guideIndex, language],
  );
  const { photo, description } = itinerary;
  return (
    <PictureScreenLayout
      title={content.title}
      picture={
        <>
          <GuidePicture photos={photo && [photo]} size="cover" style={StyleSheet.absoluteFill} />
          {photo && <PictureCaption photo={photo} />}
        </>
      }
      footer={
        <ActionButton
          label={t('itineraries.usePlan')}
          onPress={() => editNewPlan(createPlanFromItinerary(itinerary, guideIndex, language, clock.getTime()))}
          style={bottomBarStyles.primaryButton}
        />
      }
    >
      <AppText variant="title" role="heading">
        {content.title}
      </AppText>
      <ItineraryFacts itinerary={itinerary} />
      {description && <AppText>{localize(description)}</AppText>}
      <RouteSummaryCard plan={content} />
      <PlanTimeline plan={content} />
      <ChangeWarning lastChecked={getOldestCheckDate(itinerary, guideIndex)} />
    </PictureScreenLayout>
  );
}
