import type { GuideIndex } from '../guide/guideIndex';
import type { Guidance, Place, Source } from '../guide/schema';
import type { Language } from '../text/languages';
import { type LocalizedText, localizeText } from '../text/localizedText';

/** Returns the guide's sources for `sourceIds`, each once. An unknown id is skipped. */
export function resolveSources(sourceIds: readonly string[], { sourcesById }: GuideIndex): Source[] {
  return [...new Set(sourceIds)].flatMap((sourceId) => sourcesById.get(sourceId) ?? []);
}

/** Returns the guidance that may be shown: the blocks with at least one source in the guide. */
export function getSourcedGuidance(place: Place, guideIndex: GuideIndex): Guidance[] {
  return place.guidance.filter(({ sourceIds }) => resolveSources(sourceIds, guideIndex).length > 0);
}

/** Returns the Turkish name, or undefined when there is none or it equals the name in `language`. */
export function getDistinctTurkishName(name: LocalizedText, language: Language): string | undefined {
  return name.tr === localizeText(name, language) ? undefined : name.tr;
}

export function createPhoneUrl(phone: string): string {
  return `tel:${phone.replaceAll(' ', '')}`;
}

/** Returns the host of an http or https URL, without a leading `www.`. */
export function getWebsiteHost(website: string): string {
  return website.replace(/^https?:\/\/(www\.)?/, '').replace(/[/?#].*/, '');
}
