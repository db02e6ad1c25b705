import type { GuideFileStore } from '../../lib/guide/updateServices';

export const deviceGuideFileStore: GuideFileStore = {};
