import type { Category } from '../../../lib/guide/schema';
import { getCategoryShares, getMarkerLabel, type Marker } from '../../../lib/map/markers';

/** The build replaces this with the SVG source of each category's Material icon. */
declare const CATEGORY_ICON_SVGS: Record<Category, string>;

/** Returns the marker's button. Guide text is set only as an attribute value, never as markup. */
export function createMarkerElement(marker: Marker, isSelected: boolean): HTMLElement {
  const button = document.createElement('button');
  button.className = isSelected ? 'marker selected' : 'marker';
  button.setAttribute('aria-label', getMarkerLabel(marker));
  button.setAttribute('aria-pressed', String(isSelected));

  const isCluster = marker.pins.length > 1;
  button.append(isCluster && !isSelected ? createCluster(marker) : createPin(marker.anchor.category));
  if (isCluster && isSelected) button.append(createSpan('badge', `+${marker.pins.length - 1}`));
  return button;
}

function createPin(category: Category): HTMLElement {
  const pin = createSpan('pin');
  pin.style.background = `var(--${category})`;
  pin.innerHTML = CATEGORY_ICON_SVGS[category];
  return pin;
}

function createCluster({ pins }: Marker): HTMLElement {
  const colorStops = getCategoryShares(pins).map(
    ({ category, start, end }) => `var(--${category}) ${start}turn ${end}turn`,
  );
  const cluster = createSpan('cluster');
  cluster.style.background = `conic-gradient(${colorStops.join()})`;
  cluster.append(createSpan('count', String(pins.length)));
  return cluster;
}

function createSpan(className: string, text = ''): HTMLElement {
  const span = document.createElement('span');
  span.className = className;
  span.textContent = text;
  return span;
}
