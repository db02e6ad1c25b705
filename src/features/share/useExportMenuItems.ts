import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useShowToast } from '../../hooks/useShowToast';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { createCalendarFile } from '../../lib/export/calendar';
import { createGpxFile } from '../../lib/export/gpx';
import { findPlanErrors } from '../../lib/plan/findPlanErrors';
import type { Plan } from '../../lib/plan/schema';
import { useServices } from '../../services/ServicesContext';
import type { MenuItem } from '../../ui/MenuSheet';
import { describePlanError } from '../common/describePlanError';

const EXPORT_FORMATS = {
  calendar: { createFile: createCalendarFile, uniformTypeIdentifier: 'com.apple.ical.ics' },
  gpx: { createFile: createGpxFile, uniformTypeIdentifier: 'com.topografix.gpx' },
};

/** Returns the calendar and GPX commands. A disabled command's description says what to correct in `plan`. */
export function useExportMenuItems(plan: Plan): MenuItem[] {
  const { t, language } = useLocalization();
  const guideIndex = useGuideIndex();
  const { shareSheet } = useServices();
  const showToast = useShowToast();

  async function exportPlan(format: keyof typeof EXPORT_FORMATS): Promise<void> {
    const { createFile, uniformTypeIdentifier } = EXPORT_FORMATS[format];
    try {
      const { fileName, mimeType, text } = createFile(plan, guideIndex, language);
      await shareSheet.shareFile({ fileName, mimeType, content: text, uniformTypeIdentifier });
    } catch {
      showToast({ messageKey: 'planExport.failed', isError: true });
    }
  }

  const [errorMessage] = findPlanErrors(plan).map(describePlanError);
  const disabledReason = errorMessage && t(errorMessage.messageKey, errorMessage.values);
  const calendarDisabledReason = disabledReason ?? (plan.date ? undefined : t('planExport.needsDate'));
  return [
    {
      icon: 'event',
      label: t('planExport.calendar'),
      description: calendarDisabledReason ?? t('planExport.calendarHint'),
      isDisabled: calendarDisabledReason !== undefined,
      onPress: () => void exportPlan('calendar'),
    },
    {
      icon: 'route',
      label: t('planExport.gpx'),
      description: disabledReason ?? t('planExport.gpxHint'),
      isDisabled: disabledReason !== undefined,
      onPress: () => void exportPlan('gpx'),
    },
  ];
}
