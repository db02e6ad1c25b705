import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMarkerLabel, type Marker, type Pin } from '../../lib/map/markers';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { TouchTarget } from '../../ui/TouchTarget';
import { ClusterShape, PinShape, SelectedShape } from './MarkerShapes';

type Props = { marker: Marker; isSelected: boolean; onPress: (pins: Pin[]) => void };

export const MarkerButton = memo(function MarkerButton({ marker, isSelected, onPress }: Props): ReactElement {
  function renderShape(): ReactElement {
    if (isSelected) return <SelectedShape marker={marker} />;
    return marker.pins.length > 1 ? (
      <ClusterShape pins={marker.pins} />
    ) : (
      <PinShape category={marker.anchor.category} />
    );
  }

  return (
    <TouchTarget
      aria-label={getMarkerLabel(marker)}
      aria-selected={isSelected}
      onPress={() => onPress(marker.pins)}
      style={styles.target}
    >
      <View aria-hidden>{renderShape()}</View>
    </TouchTarget>
  );
});

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
