import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 5000 });

// Fake timers keep animation frames and toast timeouts from firing between a test's steps.
beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});
