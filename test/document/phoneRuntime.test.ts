import { writeDocument } from '../../src/document/archive';
import { createZipBomb } from '../support/archives';
import { expectImportOf, expectRefusal } from './expectations';
import project from './fixtures/project-v2.json';

// Metro resolves JSZip to this prebuilt file. It runs here without the globals
// that Hermes lacks, and with React Native's microtask-based `setImmediate`.
jest.mock('jszip', () => {
  const source = require('node:fs').readFileSync(
    require.resolve('jszip/dist/jszip.min.js'),
    'utf8',
  );
  const scope = {
    module: { exports: {} },
    exports: {},
    require: undefined,
    Buffer: undefined,
    Blob: undefined,
    TextDecoder: undefined,
    TextEncoder: undefined,
    setImmediate: callback => queueMicrotask(callback),
  };
  new Function(...Object.keys(scope), source)(...Object.values(scope));
  return scope.module.exports;
});

test("JSZip's phone build has no Node buffers or streams", () => {
  expect(require('jszip').support).toMatchObject({
    nodebuffer: false,
    nodestream: false,
  });
});

test("a document round-trips on JSZip's phone build", async () => {
  const named = { ...project, name: 'Crème 🌈 غروب' };
  await expectImportOf(await writeDocument(named, Uint8Array.of(1)), named);
});

test("JSZip's phone build stops inflating at the limit", async () => {
  await expectRefusal(createZipBomb('project.json'), 'limit of 1 MB');
});
