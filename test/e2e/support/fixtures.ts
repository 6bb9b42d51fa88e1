import { test as baseTest, expect } from '@playwright/test';

// Notices that libraries and the software GPU print in a browser only.
const IGNORED_CONSOLE_MESSAGES = [
  /GPU stall due to ReadPixels/,
  /Reduced motion setting is enabled/,
  /`useNativeDriver` is not supported/,
];

function isProblem(message) {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !IGNORED_CONSOLE_MESSAGES.some(pattern => pattern.test(message.text()))
  );
}

/** Playwright's `test`, which also fails on any console error or warning. */
export const test = baseTest.extend({
  /** A test that causes an error on purpose empties this array after asserting on it. */
  consoleProblems: [
    async ({ page }, provide) => {
      const problems = [];
      const recordError = error => problems.push(error.stack ?? error.message);
      const recordMessage = message => {
        if (isProblem(message)) {
          problems.push(message.text());
        }
      };
      page.on('pageerror', recordError).on('console', recordMessage);
      await provide(problems);
      page.off('pageerror', recordError).off('console', recordMessage);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
