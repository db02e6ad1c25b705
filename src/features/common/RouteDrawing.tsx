import isEqual from 'fast-deep-equal';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Polyline } from 'react-native-svg';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Coordinates } from '../../lib/geo/coordinates';
import { fitViewport, toViewportPoint } from '../../lib/geo/projection';
import { separatePoints } from '../../lib/geo/separatePoints';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing, textVariants } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { CoastlineDrawing } from './CoastlineDrawing';
import { STOP_NUMBER_SIZE, StopNumber } from './StopNumber';

const HEIGHT = 176;
const PADDING = 32;
const MARKER_RADIUS = STOP_NUMBER_SIZE / 2;

type Props = { positions: readonly Coordinates[] };

/** The stops in order on the coastline. The dotted line shows the order, not roads. Redraws only when a position changes. */
export const RouteDrawing = memo(function RouteDrawing({ positions }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('timeline.routeDrawing')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { backgroundColor: colors.sea }]}
    >
      {width > 0 && <NumberedRoute positions={positions} width={width} />}
      <AppText variant="label" color="textSecondary" allowFontScaling={false} style={styles.credit}>
        {t('common.mapCredit')}
      </AppText>
    </View>
  );
}, isEqual);

function NumberedRoute({ positions, width }: Props & { width: number }): ReactElement {
  const { colors } = useTheme();
  const viewport = fitViewport(positions, { width, height: HEIGHT }, PADDING);
  const points = separatePoints(
    positions.map((position) => toViewportPoint(position, viewport)),
    STOP_NUMBER_SIZE + 3,
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <CoastlineDrawing viewport={viewport}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeDasharray="0.5 6"
          strokeLinecap="round"
        />
        {points.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={MARKER_RADIUS + 2} fill={colors.surface} />
        ))}
      </CoastlineDrawing>
      {points.map(({ x, y }, index) => (
        <StopNumber
          key={index}
          stopIndex={index}
          style={[styles.marker, { left: x - MARKER_RADIUS, top: y - MARKER_RADIUS }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, overflow: 'hidden' },
  marker: { position: 'absolute' },
  credit: { position: 'absolute', right: spacing.sm, bottom: 2, fontFamily: textVariants.caption.fontFamily },
});
