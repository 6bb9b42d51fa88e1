/** @jest-environment node */
import path from 'node:path';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { name as appName } from '../../../app.json';
import { version } from '../../../package.json';
import { DOCUMENT_EXTENSION } from '../../../src/document/documentType';
import { DARK_COLORS, LIGHT_COLORS } from '../../../src/theme/colors';
import {
  findMissingFiles,
  listFiles,
  readText,
  readXml,
  resolvePath,
} from '../support/projectFiles';

const PROJECT_PATH = 'ios/Huefold.xcodeproj/project.pbxproj';
const ASSET_CATALOG = 'ios/Huefold/Images.xcassets';

const info = parsePlist(readText('ios/Huefold/Info.plist'));
const sections = xcode.project(resolvePath(PROJECT_PATH)).parseSync().hash
  .project.objects;
const objects = Object.assign({}, ...Object.values(sections));
const fontFileNames = listFiles('src/assets/fonts').map(filePath =>
  path.basename(filePath),
);

function findObjects(type: string) {
  return Object.values(objects).filter(object => object.isa === type);
}

/** Lists the files under a group, without build products and the output of CocoaPods. */
function listGroupFiles(
  id: string,
  parentPath: string,
): { id: string; filePath: string }[] {
  const { children, path: quotedPath = '', sourceTree } = objects[id];
  const filePath = path.join(parentPath, quotedPath.replaceAll('"', ''));
  if (sourceTree !== '"<group>"' || filePath === 'ios/Pods') {
    return [];
  }
  return children
    ? children.flatMap(child => listGroupFiles(child.value, filePath))
    : [{ id, filePath }];
}

const referencedFiles = listGroupFiles(
  findObjects('PBXProject')[0].mainGroup,
  'ios',
);

function listPhaseFiles(phaseType: string) {
  const fileIds = findObjects(phaseType)[0].files.map(
    buildFile => objects[buildFile.value].fileRef,
  );
  return referencedFiles
    .filter(file => fileIds.includes(file.id))
    .map(file => file.filePath)
    .sort();
}

describe('the Xcode project', () => {
  test('names only files that exist', () => {
    expect(
      findMissingFiles(referencedFiles.map(file => file.filePath)),
    ).toEqual([]);
  });

  test.each([
    PROJECT_PATH,
    'ios/Huefold.xcodeproj/xcshareddata/xcschemes/Huefold.xcscheme',
  ])('defines every object that %s refers to', filePath => {
    const referencedIds = readText(filePath).match(/\b[0-9A-F]{24}\b/g)!;
    expect(referencedIds.filter(id => !objects[id])).toEqual([]);
  });

  test('compiles every Swift file of the app', () => {
    expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual(
      listFiles('ios/Huefold', /\.swift$/),
    );
  });

  test('bundles the assets, the launch screen, the privacy manifest and the fonts', () => {
    expect(listPhaseFiles('PBXResourcesBuildPhase')).toEqual([
      ASSET_CATALOG,
      'ios/Huefold/LaunchScreen.storyboard',
      'ios/Huefold/PrivacyInfo.xcprivacy',
      ...listFiles('src/assets/fonts'),
    ]);
  });

  test.each(['Debug', 'Release'])(
    'builds %s with the bundle id and the package version',
    name => {
      const configuration = findObjects('XCBuildConfiguration').find(
        candidate =>
          candidate.name === name && candidate.buildSettings.INFOPLIST_FILE,
      );
      expect(configuration.buildSettings).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: 'app.huefold',
        MARKETING_VERSION: version,
      });
    },
  );

  test('starts the component that index.js registers', () => {
    expect(readText('ios/Huefold/AppDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });
});

describe('Info.plist', () => {
  test('registers every font and the icon font', () => {
    expect([...info.UIAppFonts].sort()).toEqual(
      [...fontFileNames, 'Ionicons.ttf'].sort(),
    );
  });

  test('exports and opens the document type', () => {
    expect(info).toMatchObject({
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: 'app.huefold.document',
          UTTypeTagSpecification: {
            'public.filename-extension': [DOCUMENT_EXTENSION],
          },
        },
      ],
      CFBundleDocumentTypes: [{ LSItemContentTypes: ['app.huefold.document'] }],
    });
  });

  test('meets the conditions for iPad split view', () => {
    expect(new Set(info['UISupportedInterfaceOrientations~ipad']).size).toBe(4);
    expect(info).not.toHaveProperty('UIRequiresFullScreen');
  });

  test('lets each screen set the status bar, as react-native-screens requires', () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  test('has usage strings for exactly the protected APIs that the app links', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(
    parsePlist(readText('ios/Huefold/PrivacyInfo.xcprivacy')),
  ).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

describe('the asset catalogue', () => {
  test.each(['AppIcon.appiconset', 'LaunchMark.imageset'])(
    'lists exactly the images in %s',
    setName => {
      const directory = `${ASSET_CATALOG}/${setName}`;
      const { images } = JSON.parse(readText(`${directory}/Contents.json`));
      expect(
        images.map(image => `${directory}/${image.filename}`).sort(),
      ).toEqual(listFiles(directory, /\.png$/).sort());
    },
  );

  test('has an opaque 1024 px App Store icon', async () => {
    const icon = sharp(
      resolvePath(ASSET_CATALOG, 'AppIcon.appiconset/AppIcon.png'),
    );
    expect(await icon.metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  test('has the resources that the launch screen names', () => {
    const [resources] = readXml('ios/Huefold/LaunchScreen.storyboard')
      .document[0].resources;
    expect(
      findMissingFiles([
        `${ASSET_CATALOG}/${resources.image[0].name}.imageset`,
        `${ASSET_CATALOG}/${resources.namedColor[0].name}.colorset`,
      ]),
    ).toEqual([]);
  });

  test("gives the launch screen the theme's page colours", () => {
    const { colors } = JSON.parse(
      readText(`${ASSET_CATALOG}/PageBackground.colorset/Contents.json`),
    );
    const hexColors = colors.map(({ color }) => {
      const { red, green, blue } = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '');
    });
    expect(hexColors).toEqual([LIGHT_COLORS.pageTop, DARK_COLORS.pageTop]);
  });
});
