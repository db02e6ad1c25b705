import { configure } from '@testing-library/react-native';

import { setDeviceLanguage } from './deviceLanguage';

configure({ asyncUtilTimeout: 5000 });

/** The test renderer creates no native views, so the libraries that look one up warn. */
const NATIVE_VIEW_WARNING = /animatedRef is not initialized|Couldn't find the scrollable node handle/;

const printWarning = console.warn;
console.warn = (...parameters) => {
  if (!NATIVE_VIEW_WARNING.test(String(parameters[0]))) printWarning(...parameters);
};

// Fake timers keep animation frames and toast timeouts from firing between a test's steps.
beforeEach(() => {
  jest.useFakeTimers();
});

beforeEach(() => setDeviceLanguage('en-GB'));

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});
