import { searchPresets } from '../../src/presets/search';
import { prepareSearch } from '../../src/presets/searchIndex';
import { createPreset, getNames } from './samplePresets';

const TEMPLATE_READ_MS = 5;

/** Returns six presets whose templates each take `TEMPLATE_READ_MS` to read. */
function createFixture() {
  const readTemplate = jest.fn(template => {
    jest.setSystemTime(Date.now() + TEMPLATE_READ_MS);
    return template;
  });
  const presets = [...'ABCDEF'].map(name => {
    const { projectTemplate, ...preset } = createPreset(name, {
      hexColors: ['#0A2540'],
    });
    return Object.defineProperty(preset, 'projectTemplate', {
      get: () => readTemplate(projectTemplate),
    });
  });
  return { presets, readTemplate };
}

async function runFirstTask() {
  jest.runOnlyPendingTimers();
  await Promise.resolve();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a prepared search reads no template', async () => {
  const { presets, readTemplate } = createFixture();
  await Promise.all([prepareSearch(presets), jest.runAllTimersAsync()]);
  readTemplate.mockClear();

  searchPresets(presets, 'navy');

  expect(readTemplate).not.toHaveBeenCalled();
});

test('preparing yields after 8 ms of work', async () => {
  const { presets, readTemplate } = createFixture();
  void prepareSearch(presets);
  await runFirstTask();

  expect(readTemplate).toHaveBeenCalledTimes(2);
});

test('a search during preparation finds every match', async () => {
  const { presets } = createFixture();
  void prepareSearch(presets);
  await runFirstTask();

  expect(getNames(searchPresets(presets, 'navy'))).toEqual([...'ABCDEF']);
});
