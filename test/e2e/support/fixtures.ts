import { test as baseTest, expect } from '@playwright/test';

// Notices that libraries and the software GPU print in a browser only.
const IGNORED_CONSOLE_MESSAGES = [
  /GPU stall due to ReadPixels/,
  /Reduced motion setting is enabled/,
  /`useNativeDriver` is not supported/,
];

/** Playwright's `test`, which also fails on any console error or warning. */
export const test = baseTest.extend({
  /** A test that causes an error on purpose empties this array after asserting on it. */
  consoleProblems: [
    async ({ page }, provide) => {
      const problems = [];
      page.on('pageerror', error =>
        problems.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        const isProblem = ['error', 'warning'].includes(message.type());
        const isIgnored = IGNORED_CONSOLE_MESSAGES.some(pattern =>
          pattern.test(message.text()),
        );
        if (isProblem && !isIgnored) {
          problems.push(message.text());
        }
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
