import { radii } from '../../theme/tokens';

/** The part of the screen that the panel under the map takes when it shows a list. */
export const PANEL_HEIGHT = '50%';

/** The panel's rounded corners overlap the coastline, but never the street map and its logo. */
export const PANEL_OVERLAP = radii.lg;

/** The strip at the bottom of the street map that holds Yandex's logo, copyright and "Open in Maps" button. */
export const ATTRIBUTION_HEIGHT = 56;

/** The row of category chips over the top of the map, without the status bar. */
export const CHIP_ROW_HEIGHT = 52;
