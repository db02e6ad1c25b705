import type { Localization } from '../../i18n/createLocalization';
import type { GuideIndex } from '../../lib/guide/guideIndex';
import { isBoatLeg } from '../../lib/plan/legs';
import type { PlanContent } from '../../lib/plan/schema';
import { resolveStopPlace } from '../../lib/plan/stopPlace';
import { computeTimeline } from '../../lib/plan/timeline';
import { formatTimelineRange } from '../../lib/time/clockTime';
import { describeLeg } from '../common/describeLeg';

/** Returns `plan` as plain text for a reader who does not have the app. */
export function describePlan(
  plan: PlanContent,
  includeNotes: boolean,
  guideIndex: GuideIndex,
  localization: Localization,
): string {
  const { t, localize, formatDate } = localization;
  const { visits, isIncomplete } = computeTimeline(plan);
  const date = plan.date && formatDate(plan.date, 'weekdayFull');
  const facts = [date, t(`modes.${plan.mode}`), t('timeline.stopCount', { count: plan.stops.length })];

  const stopParagraphs = plan.stops.map((stop, index) => {
    const nextStop = plan.stops[index + 1];
    const { arrivalMinutes, departureMinutes } = visits[index]!;
    const timeRange = formatTimelineRange(arrivalMinutes, departureMinutes);
    return [
      `${index + 1}. ${localize(resolveStopPlace(stop, guideIndex).name)}, ${timeRange}`,
      includeNotes ? stop.note.trim() : undefined,
      nextStop && `↓ ${describeLeg(nextStop, isBoatLeg(stop, nextStop), plan.mode, localization).label}`,
    ];
  });

  const paragraphs = [
    [plan.title.trim(), joinParts(facts, ' · ')],
    ...stopParagraphs,
    [
      plan.returnTime && t('share.backBy', { time: plan.returnTime }),
      isIncomplete ? t('timeline.incomplete') : undefined,
      t('share.timeZone'),
    ],
  ];
  return paragraphs.map((lines) => joinParts(lines, '\n')).join('\n\n');
}

/** Joins the parts that are present and not empty. */
function joinParts(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
