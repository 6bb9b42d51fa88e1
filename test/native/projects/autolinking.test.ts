/** @jest-environment node */
import fs from 'node:fs';
import { dependencies } from '../../../package.json';
import { resolvePath, runProgram } from '../support/projectFiles';

const CLI_TIMEOUT_MS = 180_000;

function hasPodspec(packageName: string) {
  return fs
    .readdirSync(resolvePath('node_modules', packageName))
    .some(fileName => fileName.endsWith('.podspec'));
}

const nativePackageNames = Object.keys(dependencies).filter(
  name => name !== 'react-native' && hasPodspec(name),
);
let config;

beforeAll(async () => {
  config = JSON.parse(
    await runProgram('node_modules/.bin/react-native', ['config']),
  );
}, CLI_TIMEOUT_MS);

test.each(nativePackageNames)('%s is linked on both platforms', packageName => {
  expect(config.dependencies[packageName].platforms).toMatchObject({
    ios: { podspecPath: expect.stringMatching(/\.podspec$/) },
    android: { packageInstance: expect.stringMatching(/^new /) },
  });
});

test('the native module is linked through its podspec and its package class', () => {
  expect(config.dependencies['huefold-native'].platforms).toMatchObject({
    ios: { podspecPath: expect.stringMatching(/HuefoldNative\.podspec$/) },
    android: {
      packageImportPath:
        'import com.margelo.nitro.huefold.HuefoldNativePackage;',
    },
  });
});

test('the command line finds both projects', () => {
  expect(config.project).toMatchObject({
    ios: { xcodeProject: { name: expect.stringMatching(/^Huefold\./) } },
    android: { applicationId: 'app.huefold', mainActivity: '.MainActivity' },
  });
});
