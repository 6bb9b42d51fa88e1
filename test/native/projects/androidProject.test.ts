/** @jest-environment node */
import path from 'node:path';
import sharp from 'sharp';
import { name as appName } from '../../../app.json';
import { dependencies } from '../../../package.json';
import {
  DOCUMENT_EXTENSION,
  DOCUMENT_MIME_TYPE,
} from '../../../src/document/documentType';
import { DARK_COLORS, LIGHT_COLORS } from '../../../src/theme/colors';
import { FONT_FAMILY } from '../../../src/theme/tokens';
import {
  findMissingFiles,
  listFiles,
  readText,
  readXml,
  resolvePath,
} from '../support/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const CLASS_DIRECTORY = `${MAIN_DIRECTORY}/java/app/huefold`;

const [application] = readXml(MANIFEST_PATH).manifest[0].application;
const [activity] = application.activity;

function readPermissions(manifestPath: string) {
  return readXml(manifestPath).manifest[0]['uses-permission'] ?? [];
}

/** Returns references, such as `@color/page_background`, to the resources that a file defines. */
function listDefinedResources(filePath: string) {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${path.parse(filePath).name}`];
  }
  return Object.entries(readXml(filePath).resources[0]).flatMap(
    ([type, values]) => values.map(value => `@${type}/${value.name}`),
  );
}

test.each([
  ...listFiles('android', /\.xml$/),
  ...listFiles('modules', /\.xml$/),
])('%s parses', filePath => {
  expect(() => readXml(filePath)).not.toThrow();
});

test('every referenced resource is defined', () => {
  const references = listFiles(MAIN_DIRECTORY, /\.xml$/).flatMap(
    filePath => readText(filePath).match(/@\w+\/\w+/g) ?? [],
  );
  expect(listFiles(RESOURCE_DIRECTORY).flatMap(listDefinedResources)).toEqual(
    expect.arrayContaining(references),
  );
});

test('the manifest names classes that exist', () => {
  const classPaths = [application, activity].map(
    ({ name }) => `${CLASS_DIRECTORY}/${name.slice(1)}.kt`,
  );
  expect(findMissingFiles(classPaths)).toEqual([]);
});

test.each([
  'android/settings.gradle',
  'android/app/build.gradle',
  'modules/huefold-native/android/build.gradle',
  'modules/huefold-native/android/CMakeLists.txt',
])('%s names only paths that exist', scriptPath => {
  const relativePaths = readText(scriptPath).match(
    /(?<=["'])(\.\.|src)\/[^"']+/g,
  )!;
  expect(
    findMissingFiles(
      relativePaths.map(relativePath =>
        path.join(path.dirname(scriptPath), relativePath),
      ),
    ),
  ).toEqual([]);
});

test('the activity starts the component that index.js registers', () => {
  expect(readText(`${CLASS_DIRECTORY}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test("the release manifest and the libraries' manifests leave only the vibration permission", () => {
  const libraryManifests = Object.keys(dependencies).map(
    name => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  const absentManifests = findMissingFiles(libraryManifests);
  const permissions = [MANIFEST_PATH, ...libraryManifests]
    .filter(manifestPath => !absentManifests.includes(manifestPath))
    .flatMap(readPermissions);
  const removedNames = permissions
    .filter(({ node }) => node === 'remove')
    .map(({ name }) => name);

  expect(
    permissions.filter(({ name }) => !removedNames.includes(name)),
  ).toEqual([{ name: 'android.permission.VIBRATE' }]);
});

test('a debug build can reach Metro', () => {
  expect(readPermissions('android/app/src/debug/AndroidManifest.xml')).toEqual([
    { name: 'android.permission.INTERNET' },
  ]);
});

test.each([
  { mimeType: DOCUMENT_MIME_TYPE },
  { pathPattern: `.*\\\\.${DOCUMENT_EXTENSION}` },
])('the activity views documents that match %j', data => {
  expect(activity['intent-filter']).toContainEqual(
    expect.objectContaining({
      action: expect.arrayContaining([{ name: 'android.intent.action.VIEW' }]),
      data: expect.arrayContaining([data]),
    }),
  );
});

test('rotating or resizing does not recreate the activity', () => {
  expect(activity.configChanges.split('|')).toEqual(
    expect.arrayContaining([
      'orientation',
      'screenLayout',
      'screenSize',
      'smallestScreenSize',
    ]),
  );
});

test('changing the wallpaper does not recreate the activity', () => {
  expect(activity.configChanges.split('|')).toContain('assetsPaths');
});

test('the activity receives a shared photo', () => {
  expect(activity['intent-filter']).toContainEqual({
    action: [{ name: 'android.intent.action.SEND' }],
    category: [{ name: 'android.intent.category.DEFAULT' }],
    data: [{ mimeType: 'image/*' }],
  });
});

describe("the native module's file provider", () => {
  const moduleDirectory = 'modules/huefold-native/android/src/main';
  const [provider] = readXml(`${moduleDirectory}/AndroidManifest.xml`)
    .manifest[0].application[0].provider;

  test('is readable only through a grant', () => {
    expect(provider).toMatchObject({
      exported: 'false',
      grantUriPermissions: 'true',
    });
  });

  test('serves only the exports', () => {
    const resourcePath = provider['meta-data'][0].resource.slice(1);
    expect(readXml(`${moduleDirectory}/res/${resourcePath}.xml`).paths).toEqual(
      [{ 'cache-path': [{ name: 'exports', path: 'exports/' }] }],
    );
  });
});

test('every font family has a file of the same name', () => {
  const fontPaths = Object.values(FONT_FAMILY).map(
    family => `src/assets/fonts/${family}.ttf`,
  );
  expect(findMissingFiles(fontPaths)).toEqual([]);
});

test.each([
  ['values', LIGHT_COLORS.pageTop],
  ['values-night', DARK_COLORS.pageTop],
])(
  "%s gives the launch screen the theme's page colour",
  (directoryName, expectedColor) => {
    const { color } = readXml(
      `${RESOURCE_DIRECTORY}/${directoryName}/colors.xml`,
    ).resources[0];
    expect(color).toContainEqual({
      name: 'page_background',
      '#text': expectedColor,
    });
  },
);

test("the icon's mark lies inside the 66 dp circle that no launcher masks", async () => {
  const { data: alphas, info } = await sharp(
    resolvePath(RESOURCE_DIRECTORY, 'mipmap-mdpi/ic_launcher_foreground.png'),
  )
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const center = info.width / 2;
  const radii = [...alphas.keys()]
    .filter(index => alphas[index] > 0)
    .map(index =>
      Math.hypot(
        (index % info.width) - center,
        Math.floor(index / info.width) - center,
      ),
    );

  expect(radii).not.toEqual([]);
  expect(Math.max(...radii)).toBeLessThan(33);
});
