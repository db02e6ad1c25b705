import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useShowToast } from '../../hooks/useShowToast';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { createCalendarFile } from '../../lib/export/calendar';
import { createGpxFile } from '../../lib/export/gpx';
import type { Plan } from '../../lib/plan/schema';
import { useServices } from '../../services/ServicesContext';
import type { MenuItem } from '../../ui/MenuSheet';

const EXPORT_FORMATS = {
  calendar: { createFile: createCalendarFile, uniformTypeIdentifier: 'com.apple.ical.ics' },
  gpx: { createFile: createGpxFile, uniformTypeIdentifier: 'com.topografix.gpx' },
};

/** Returns the calendar and GPX commands. A disabled command's description names what `plan` lacks. */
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

  const stopError = plan.stops.length === 0 ? t('planExport.needsStop') : undefined;
  const calendarError = stopError ?? (plan.date ? undefined : t('planExport.needsDate'));
  return [
    {
      icon: 'event',
      label: t('planExport.calendar'),
      description: calendarError ?? t('planExport.calendarHint'),
      isDisabled: calendarError !== undefined,
      onPress: () => void exportPlan('calendar'),
    },
    {
      icon: 'route',
      label: t('planExport.gpx'),
      description: stopError ?? t('planExport.gpxHint'),
      isDisabled: stopError !== undefined,
      onPress: () => void exportPlan('gpx'),
    },
  ];
}
