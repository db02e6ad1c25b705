import {
  type Event,
  type PracticalTopic,
  type Source,
  sourceSchema,
  type UndatedEvent,
  undatedEventSchema,
} from '../../../src/lib/guide/schema';
import type { ContentReader } from './contentReader';
import {
  type AreaContent,
  areaContentSchema,
  eventContentSchema,
  type ItineraryContent,
  itineraryContentSchema,
  type PlaceContent,
  placeContentSchema,
  practicalTopicContentSchema,
  type Settings,
  settingsSchema,
} from './contentSchemas';
import { type Entry, parseFields, readEntries } from './readEntries';
import { readYamlMapping } from './readYaml';

export const SETTINGS_FILE = 'guide.yaml';

export type Content = {
  areas: Entry<AreaContent>[];
  places: Entry<PlaceContent>[];
  sources: Entry<Source>[];
  events: Entry<Event>[];
  undatedEvents: Entry<UndatedEvent>[];
  practicalTopics: Entry<PracticalTopic & { order: number }>[];
  itineraries: Entry<ItineraryContent>[];
};

export function readSettings(reader: ContentReader): Settings | undefined {
  const mapping = readYamlMapping(reader, SETTINGS_FILE);
  return mapping && parseFields(reader, SETTINGS_FILE, settingsSchema, mapping);
}

export function readContent(reader: ContentReader): Content {
  return {
    areas: readEntries(reader, 'areas', areaContentSchema),
    places: readEntries(reader, 'places', placeContentSchema),
    sources: readEntries(reader, 'sources', sourceSchema),
    events: readEntries(reader, 'events', eventContentSchema),
    undatedEvents: readEntries(reader, 'undated-events', undatedEventSchema),
    practicalTopics: readEntries(reader, 'practical', practicalTopicContentSchema),
    itineraries: readEntries(reader, 'itineraries', itineraryContentSchema),
  };
}
