import type { Page } from '@playwright/test';

import type { AppState } from './appDriver';

/** One screen state. `prepare` reaches it in English; it is then captured in every variant. */
export type Scene = AppState & {
  name: string;
  prepare?: (page: Page) => Promise<void>;
  /** The vertical scroll position, in points, of the screen during each capture. */
  scrollOffset?: number;
  /** Lets timeouts of five seconds or more fire. Otherwise they are suspended, so toasts and spinners stay. */
  hasLongTimeouts?: boolean;
  /** Text of a console error that the scene causes on purpose. */
  expectedError?: string;
};
