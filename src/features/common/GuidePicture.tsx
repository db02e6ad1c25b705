import { Image } from 'expo-image';
import { memo, type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { getPicturePath, type PictureSize } from '../../lib/guide/pictures';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../../ui/Icon';

type Props = {
  /** Candidates in order of preference. The first one that can be shown is drawn. */
  photos: readonly { key: string }[] | undefined;
  size: PictureSize;
  style?: StyleProp<ViewStyle>;
  /** Called with the key of a picture that failed to load. */
  onError?: (key: string) => void;
};

/** A decorative picture from the install or, online, from the media storage; otherwise a placeholder. */
export const GuidePicture = memo(function GuidePicture({ photos = [], size, style, onError }: Props): ReactElement {
  const { colors } = useTheme();
  const { bundledGuide, guideBaseUrl } = useServices();
  const isOffline = useIsOffline();
  const [failedKeys, setFailedKeys] = useState<string[]>([]);

  function findSource(key: string): number | string | undefined {
    const assetId = bundledGuide.pictureAssets[key]?.[size];
    if (assetId !== undefined) return assetId;
    if (isOffline || guideBaseUrl === undefined || failedKeys.includes(key)) return undefined;
    return `${guideBaseUrl}/${getPicturePath(key, size)}`;
  }

  const key = photos.find((photo) => findSource(photo.key) !== undefined)?.key;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}>
      {key === undefined ? (
        <Icon name="image" size={size === 'cover' ? 48 : 24} color="outline" />
      ) : (
        <Image
          source={findSource(key)}
          recyclingKey={key}
          onError={() => {
            setFailedKeys((keys) => [...keys, key]);
            onError?.(key);
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
