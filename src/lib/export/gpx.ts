import XmlBuilder from 'fast-xml-builder';

import type { GuideIndex } from '../guide/guideIndex';
import type { PlanContent } from '../plan/schema';
import { resolveStopPlace } from '../plan/stopPlace';
import type { Language } from '../text/languages';
import { localizeText } from '../text/localizedText';
import { createExportFileName, type ExportFile } from './exportFile';
import { sanitizeExportText } from './exportText';

const COORDINATE_DECIMALS = 6;

/** Returns a GPX 1.1 file with a waypoint for each stop and one route through them. */
export function createGpxFile(plan: PlanContent, guideIndex: GuideIndex, language: Language): ExportFile {
  const title = sanitizeExportText(plan.title.trim());
  const points = plan.stops.map((stop) => {
    const { name, lat, lon } = resolveStopPlace(stop, guideIndex);
    return {
      '@_lat': lat.toFixed(COORDINATE_DECIMALS),
      '@_lon': lon.toFixed(COORDINATE_DECIMALS),
      name: sanitizeExportText(localizeText(name, language)),
      desc: sanitizeExportText(stop.note) || undefined,
    };
  });

  // The GPX schema fixes the order of the elements.
  const text = new XmlBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      '@_version': '1.1',
      '@_creator': 'Meltem',
      metadata: { name: title },
      wpt: points,
      rte: { name: title, rtept: points },
    },
  });
  return { fileName: createExportFileName(plan.title, 'gpx'), mimeType: 'application/gpx+xml', text };
}
