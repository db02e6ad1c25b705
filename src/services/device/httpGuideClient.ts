import type { GuideClient } from '../../lib/guide/updateServices';

export function createHttpGuideClient(_guideBaseUrl: string | undefined): GuideClient {
  return {};
}
