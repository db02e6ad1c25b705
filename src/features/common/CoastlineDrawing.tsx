import type { PropsWithChildren, ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { getLandPath } from '../../lib/geo/coastline';
import type { Viewport } from '../../lib/geo/projection';
import { useTheme } from '../../theme/ThemeProvider';

type Props = PropsWithChildren<{ viewport: Viewport; shallowsWidth?: number }>;

/** The bundled coastline. The children are SVG elements in viewport points. */
export function CoastlineDrawing({
  viewport: { width, height, origin, metersPerPoint },
  shallowsWidth = 7,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={colors.sea} />
      <G transform={`scale(${1 / metersPerPoint}) translate(${-origin.x} ${-origin.y})`}>
        <Path
          d={getLandPath()}
          fill="none"
          stroke={colors.shallows}
          strokeWidth={shallowsWidth * metersPerPoint}
          strokeLinejoin="round"
        />
        <Path d={getLandPath()} fill={colors.land} />
      </G>
      {children}
    </Svg>
  );
}
