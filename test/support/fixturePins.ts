import { CATEGORIES } from '../../src/lib/guide/schema';
import type { Pin } from '../../src/lib/map/markers';

export function createFixturePin(id: string, overrides: Partial<Pin> = {}): Pin {
  return { id, label: id, category: 'beach', lat: 37.03, lon: 27.43, ...overrides };
}

/** Returns `pinCount` pins of every category, spread evenly over the peninsula by two irrational steps. */
export function createScatteredPins(pinCount: number): Pin[] {
  return Array.from({ length: pinCount }, (_, index) =>
    createFixturePin(`place-${index}`, {
      category: CATEGORIES[index % CATEGORIES.length],
      lat: 36.98 + ((index * Math.SQRT2) % 1) * 0.14,
      lon: 27.25 + ((index * Math.PI) % 1) * 0.25,
    }),
  );
}
