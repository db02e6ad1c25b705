import { createEvents, type EventAttributes } from 'ics';

import type { GuideIndex } from '../guide/guideIndex';
import type { Plan } from '../plan/schema';
import { resolveStopPlace } from '../plan/stopPlace';
import { computeTimeline } from '../plan/timeline';
import type { Language } from '../text/languages';
import { localizeText } from '../text/localizedText';
import { getBodrumInstant } from '../time/bodrumTime';
import { createExportFileName, type ExportFile } from './exportFile';
import { sanitizeExportText } from './exportText';
import { refoldLines } from './refoldLines';

const PRODUCT_ID = '-//Meltem//Bodrum guide and day planner//EN';
const UID_DOMAIN = 'app.meltem.guide';

/**
 * Returns an iCalendar file with one event per stop, in UTC. A stop keeps its UID across edits, so that a calendar
 * can update the event on a second import. Throws if the plan has no date.
 */
export function createCalendarFile(plan: Plan, guideIndex: GuideIndex, language: Language): ExportFile {
  const { date } = plan;
  if (!date) throw new RangeError('plan.date is required for a calendar export');
  const { visits } = computeTimeline(plan);
  const planTitle = plan.title.trim();

  const events = plan.stops.map((stop, index): EventAttributes => {
    const { name, lat, lon } = resolveStopPlace(stop, guideIndex);
    const { arrivalMinutes, departureMinutes } = visits[index]!;
    return {
      uid: `${plan.id}-${stop.id}@${UID_DOMAIN}`,
      start: getBodrumInstant(date, arrivalMinutes).getTime(),
      startOutputType: 'utc',
      end: getBodrumInstant(date, departureMinutes).getTime(),
      endOutputType: 'utc',
      lastModified: Date.parse(plan.updatedAt),
      title: sanitizeExportText(localizeText(name, language)),
      description: sanitizeExportText(stop.note ? `${planTitle}\n\n${stop.note}` : planTitle),
      // Calendar apps search maps for the location, and maps know the Turkish name.
      location: sanitizeExportText(localizeText(name, 'tr')),
      geo: { lat, lon },
    };
  });

  const { error, value } = createEvents(events, { productId: PRODUCT_ID });
  if (value === null) throw new Error(`Cannot write the calendar of plan ${plan.id}`, { cause: error });
  // `ics` folds by characters, which makes a line of non-ASCII text too long.
  return { fileName: createExportFileName(plan.title, 'ics'), mimeType: 'text/calendar', text: refoldLines(value) };
}
