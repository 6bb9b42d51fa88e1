const { default: DefaultSequencer } = require('@jest/test-sequencer');

const SLOWEST_FILE_NAME = 'releaseBundles.test.ts';

/** With no cached durations Jest orders by file size, and the slowest file would finish alone. */
module.exports = class SlowestFirstSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const isSlowest = test => test.path.endsWith(SLOWEST_FILE_NAME);
    return [
      ...sortedTests.filter(isSlowest),
      ...sortedTests.filter(test => !isSlowest(test)),
    ];
  }
};
