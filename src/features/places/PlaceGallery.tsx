import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { PhotoRef } from '../../lib/guide/schema';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { GuidePicture } from '../common/GuidePicture';
import { PictureCaption } from '../common/PictureCaption';

/**
 * A place's pictures as pages, bundled ones first. A remote picture has no page offline or after it fails, so that a
 * credit is never shown on another picture. Without any page, the placeholder is shown.
 */
export function PlaceGallery({ photos }: { photos: readonly PhotoRef[] }): ReactElement {
  const { bundledGuide, guideBaseUrl } = useServices();
  const { width } = useWindowDimensions();
  const isOffline = useIsOffline();
  const [failedKeys, setFailedKeys] = useState<string[]>([]);
  const [scrolledPageIndex, setScrolledPageIndex] = useState(0);

  const isBundled = (photo: PhotoRef): boolean => bundledGuide.pictureAssets[photo.key] !== undefined;
  const canLoadRemote = !isOffline && guideBaseUrl !== undefined;
  const remotePhotos = photos.filter((photo) => !isBundled(photo) && !failedKeys.includes(photo.key));
  const pages = [...photos.filter(isBundled), ...(canLoadRemote ? remotePhotos : [])];
  if (pages.length === 0) return <GuidePicture photos={undefined} size="cover" style={styles.fill} />;

  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        scrollEnabled={pages.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrolledPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {pages.map((photo) => (
          <View key={photo.key} style={[styles.page, { width }]}>
            <GuidePicture
              photos={[photo]}
              size="cover"
              style={styles.fill}
              onError={(key) => setFailedKeys((keys) => [...keys, key])}
            />
            <PictureCaption photo={photo} />
          </View>
        ))}
      </ScrollView>
      {pages.length > 1 && (
        <PageDots pageCount={pages.length} pageIndex={Math.min(scrolledPageIndex, pages.length - 1)} />
      )}
    </>
  );
}

/** Drawn between the top bar's buttons, because a long credit fills the bottom edge. */
function PageDots({ pageCount, pageIndex }: { pageCount: number; pageIndex: number }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  return (
    <View
      accessible
      role="img"
      aria-label={t('place.picturePosition', { number: pageIndex + 1, total: pageCount })}
      style={[styles.dots, { top: insets.top + spacing.lg, backgroundColor: colors.scrim }]}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, { backgroundColor: colors.onScrim }, index !== pageIndex && styles.inactiveDot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { height: '100%' },
  dots: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 5,
    padding: 9,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  inactiveDot: { opacity: 0.45 },
});
