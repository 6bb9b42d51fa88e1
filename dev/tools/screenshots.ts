import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getErrorMessage } from '../../src/utils/errors';
import { runTour, SECTION_NAMES } from '../automation/tour/tour';
import { runWithBrowser, type BrowserHost } from './browserHost';
import {
  DEFAULT_DISPLAY,
  DEVICES,
  FONT_SCALES,
  openEmulatedDevice,
  type Display,
} from './screenshots/display';
import { writeReadmeImages } from './screenshots/readmeImages';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const SIZES = Object.keys(DEVICES) as Display['size'][];
const SCHEMES: Display['scheme'][] = ['light', 'dark'];
const TEXT_SIZES = Object.keys(FONT_SCALES) as Display['text'][];

const USAGE = `Usage: npm run screenshots -- [options]

Captures every screen, sheet, dialog and state to build/screenshots/.
Each list is comma-separated, or "all".

  --size LIST     ${SIZES.join(', ')} (default ${DEFAULT_DISPLAY.size})
  --scheme LIST   ${SCHEMES.join(', ')} (default ${DEFAULT_DISPLAY.scheme})
  --text LIST     ${TEXT_SIZES.join(', ')} (default ${DEFAULT_DISPLAY.text})
  --section LIST  ${SECTION_NAMES.join(', ')} (default all)
  --readme        Writes the README's pictures to docs/images/ instead`;

function parseList<Value extends string>(
  optionName: string,
  list: string,
  allowedValues: Value[],
): Value[] {
  if (list === 'all') {
    return allowedValues;
  }
  const values = list.split(',');
  const unknownValue = values.find(
    value => !allowedValues.includes(value as Value),
  );
  if (unknownValue !== undefined) {
    throw new Error(
      `Unknown --${optionName} "${unknownValue}". Choose from: ${allowedValues.join(', ')}`,
    );
  }
  return allowedValues.filter(value => values.includes(value));
}

async function captureTour(
  host: BrowserHost,
  displays: Display[],
  sectionNames: typeof SECTION_NAMES,
): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const { page, setDisplay, captureScreen } = await openEmulatedDevice(host, 1);
  const captureStop = async (stopName: string) => {
    for (const display of displays) {
      const fileName = `${stopName}.${display.size}.${display.scheme}.${display.text}.png`;
      await setDisplay(display);
      await writeFile(
        path.join(OUTPUT_DIRECTORY, fileName),
        await captureScreen(),
      );
      console.log(fileName);
    }
    await setDisplay(DEFAULT_DISPLAY);
  };
  await runTour(page, captureStop, sectionNames);
}

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      size: { type: 'string', default: DEFAULT_DISPLAY.size },
      scheme: { type: 'string', default: DEFAULT_DISPLAY.scheme },
      text: { type: 'string', default: DEFAULT_DISPLAY.text },
      section: { type: 'string', default: 'all' },
      readme: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) {
    return console.log(USAGE);
  }
  if (values.readme) {
    return runWithBrowser(writeReadmeImages);
  }
  const schemes = parseList('scheme', values.scheme, SCHEMES);
  const textSizes = parseList('text', values.text, TEXT_SIZES);
  const displays = parseList('size', values.size, SIZES).flatMap(size =>
    schemes.flatMap(scheme => textSizes.map(text => ({ size, scheme, text }))),
  );
  const sectionNames = parseList('section', values.section, SECTION_NAMES);
  return runWithBrowser(host => captureTour(host, displays, sectionNames));
}

runCommand().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
