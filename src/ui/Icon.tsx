import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';

export type IconName = keyof typeof MaterialIcons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A category hue, which takes precedence over `color`. */
  hue?: string;
};

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'textSecondary', hue }: Props): ReactElement {
  const { colors } = useTheme();
  return <MaterialIcons name={name} size={size} color={hue ?? colors[color]} aria-hidden />;
}
