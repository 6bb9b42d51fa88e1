import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  NATIVE_LIBRARIES,
  type NativeLibrary,
} from './licenses/nativeLibraries';

const PROJECT_ROOT = path.join(__dirname, '../..');
const BUNDLE_DIRECTORY = path.join(PROJECT_ROOT, 'build/licenses');
const FONT_LICENSE_DIRECTORY = path.join(
  PROJECT_ROOT,
  'src/assets/fontLicenses',
);
const STANDARD_TEXT_DIRECTORY = path.join(__dirname, 'licenses/texts');
const OUTPUT_PATH = path.join(PROJECT_ROOT, 'src/assets/licenses.json');

const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

/** JSZip ships as one prebuilt file, which hides these from the source map. */
const PREBUNDLED_PACKAGES = ['immediate', 'lie', 'pako', 'setimmediate'];

interface License {
  name: string;
  /** An SPDX expression. */
  identifier: string;
  text: string;
}

interface PackageManifest {
  name: string;
  license?: string;
  /** The field's deprecated form. */
  licenses?: { type: string }[];
}

function getPackageDirectory(name: string): string {
  return path.join(PROJECT_ROOT, 'node_modules', name);
}

/** Returns the directories of the packages in the release bundle for `platform`. */
function listBundledPackages(platform: string): string[] {
  const bundlePath = path.join(BUNDLE_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(BUNDLE_DIRECTORY, { recursive: true });
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { cwd: PROJECT_ROOT, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.flatMap(
    source => PACKAGE_DIRECTORY.exec(source)?.[0] ?? [],
  );
}

/** Drops comment markers and joins hard-wrapped lines, so that paragraphs reflow on a phone. */
function readUnwrappedText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replace(/^\/\/ ?/gm, '')
    .replace(/^[-=]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

function readPackageLicense(directory: string): License {
  const manifest: PackageManifest = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const text = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_NAME.test(fileName))
    .map(fileName => readUnwrappedText(path.join(directory, fileName)))
    .join('\n\n');
  const identifier = manifest.license ?? manifest.licenses?.[0]?.type;
  if (!identifier) {
    throw new Error(`Package ${manifest.name} declares no licence`);
  }
  return {
    name: manifest.name,
    identifier,
    text:
      text ||
      `${manifest.name} is published under the ${identifier} licence. Its package includes no licence file.`,
  };
}

function readFontLicense(fileName: string): License {
  return {
    name: path.parse(fileName).name.replace(/(?<=[a-z])(?=[A-Z])/g, ' '),
    identifier: 'OFL-1.1',
    text: readUnwrappedText(path.join(FONT_LICENSE_DIRECTORY, fileName)),
  };
}

function readNativeLicense({
  name,
  identifiers,
  notice = '',
}: NativeLibrary): License {
  const texts = identifiers.map(identifier =>
    readUnwrappedText(path.join(STANDARD_TEXT_DIRECTORY, `${identifier}.txt`)),
  );
  return {
    name,
    identifier: identifiers.join(' AND '),
    text: [notice, ...texts].join('\n\n').trim(),
  };
}

function collectLicenses(): License[] {
  const directories = new Set([
    ...['ios', 'android'].flatMap(listBundledPackages),
    ...PREBUNDLED_PACKAGES.map(getPackageDirectory),
  ]);
  const licensesByName = new Map(
    [...directories]
      .map(readPackageLicense)
      .map(license => [license.name, license]),
  );
  // Phones link Skia as a binary; CanvasKit is the package that carries its licence.
  const skiaLicense = readPackageLicense(getPackageDirectory('canvaskit-wasm'));
  return [
    ...readdirSync(FONT_LICENSE_DIRECTORY).map(readFontLicense),
    { ...skiaLicense, name: 'Skia' },
    ...[
      ...licensesByName.values(),
      ...NATIVE_LIBRARIES.map(readNativeLicense),
    ].sort((first, second) => first.name.localeCompare(second.name, 'en')),
  ];
}

const licenses = collectLicenses();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(
  `Wrote ${licenses.length} licences to ${path.relative(PROJECT_ROOT, OUTPUT_PATH)}`,
);
