import type { Language } from '../lib/text/languages';
import enCommon from './locales/en/common.json';
import enPlans from './locales/en/plans.json';
import enExplore from './locales/en/explore.json';
import enEvents from './locales/en/events.json';
import enSettings from './locales/en/settings.json';
import enMap from './locales/en/map.json';
import enShare from './locales/en/share.json';
import enPlanner from './locales/en/planner.json';
import deCommon from './locales/de/common.json';
import dePlans from './locales/de/plans.json';
import deExplore from './locales/de/explore.json';
import deEvents from './locales/de/events.json';
import deSettings from './locales/de/settings.json';
import deMap from './locales/de/map.json';
import deShare from './locales/de/share.json';
import dePlanner from './locales/de/planner.json';
import trCommon from './locales/tr/common.json';
import trPlans from './locales/tr/plans.json';
import trExplore from './locales/tr/explore.json';
import trEvents from './locales/tr/events.json';
import trSettings from './locales/tr/settings.json';
import trMap from './locales/tr/map.json';
import trShare from './locales/tr/share.json';
import trPlanner from './locales/tr/planner.json';
import ruCommon from './locales/ru/common.json';
import ruPlans from './locales/ru/plans.json';
import ruExplore from './locales/ru/explore.json';
import ruEvents from './locales/ru/events.json';
import ruSettings from './locales/ru/settings.json';
import ruMap from './locales/ru/map.json';
import ruShare from './locales/ru/share.json';
import ruPlanner from './locales/ru/planner.json';
import zhCommon from './locales/zh-Hans/common.json';
import zhPlans from './locales/zh-Hans/plans.json';
import zhExplore from './locales/zh-Hans/explore.json';
import zhEvents from './locales/zh-Hans/events.json';
import zhSettings from './locales/zh-Hans/settings.json';
import zhMap from './locales/zh-Hans/map.json';
import zhShare from './locales/zh-Hans/share.json';
import zhPlanner from './locales/zh-Hans/planner.json';

export const catalogues = {
  en: { ...enCommon, ...enPlans, ...enExplore, ...enEvents, ...enSettings, ...enMap, ...enShare, ...enPlanner },
  de: { ...deCommon, ...dePlans, ...deExplore, ...deEvents, ...deSettings, ...deMap, ...deShare, ...dePlanner },
  tr: { ...trCommon, ...trPlans, ...trExplore, ...trEvents, ...trSettings, ...trMap, ...trShare, ...trPlanner },
  ru: { ...ruCommon, ...ruPlans, ...ruExplore, ...ruEvents, ...ruSettings, ...ruMap, ...ruShare, ...ruPlanner },
  'zh-Hans': { ...zhCommon, ...zhPlans, ...zhExplore, ...zhEvents, ...zhSettings, ...zhMap, ...zhShare, ...zhPlanner },
} satisfies Record<Language, object>;

/** The dotted paths of a catalogue's messages. An object with an `other` form is one plural message. */
type MessagePath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { other: string } ? Key : `${Key}.${MessagePath<Node[Key]>}`;
}[keyof Node & string];

export type MessageKey = MessagePath<typeof catalogues.en>;
