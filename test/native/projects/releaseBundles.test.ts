/** @jest-environment node */
import fs from 'node:fs';
import path from 'node:path';
import {
  createTemporaryDirectory,
  PROJECT_ROOT,
  readText,
  resolvePath,
  runProgram,
} from '../support/projectFiles';

const BUILD_TIMEOUT_MS = 900_000;
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
/** hermes-compiler ships no binary for Linux on Arm. */
const HERMES_COMPILER_DIRECTORY = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
}[`${process.platform}-${process.arch}`];

const testWithHermes = HERMES_COMPILER_DIRECTORY ? test : test.skip;
const outputDirectory = createTemporaryDirectory();

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  let sourcePaths: string[];

  beforeAll(async () => {
    await runProgram('node_modules/.bin/react-native', [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // The phone builds leave minification to Hermes.
      '--minify=false',
      '--max-workers=2',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ]);
    const { sources } = JSON.parse(readText(`${bundlePath}.map`));
    sourcePaths = sources.map(source =>
      path.relative(PROJECT_ROOT, resolvePath(source)),
    );
  }, BUILD_TIMEOUT_MS);

  test('contains the app, the phone adapters and the native module', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        'App.tsx',
        'src/native/phoneServices.ts',
        'modules/huefold-native/src/index.ts',
      ]),
    );
  });

  test('contains nothing from dev/ or test/', () => {
    expect(sourcePaths.filter(source => /^(dev|test)\//.test(source))).toEqual(
      [],
    );
  });

  test('contains no browser-only library', () => {
    const browserLibraryPattern =
      /node_modules\/(react-native-web|react-dom|canvaskit-wasm|mediabunny|@sqlite\.org)\//;
    expect(
      sourcePaths.filter(source => browserLibraryPattern.test(source)),
    ).toEqual([]);
  });

  testWithHermes(
    'compiles to Hermes bytecode',
    async () => {
      const bytecodePath = `${bundlePath}.hbc`;
      await runProgram(
        `node_modules/hermes-compiler/hermesc/${HERMES_COMPILER_DIRECTORY}/hermesc`,
        ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundlePath],
      );
      expect(fs.readFileSync(bytecodePath).toString('hex', 0, 8)).toBe(
        HERMES_BYTECODE_MAGIC,
      );
    },
    BUILD_TIMEOUT_MS,
  );
});
