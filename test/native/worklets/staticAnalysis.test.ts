/** @jest-environment node */
import fs from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import {
  createTemporaryDirectory,
  PROJECT_ROOT,
  readText,
} from '../support/projectFiles';
import { findWorkletFaults, listWorklets } from '../support/workletFaults';

const FAULTY_SOURCES = [
  [
    'getCount is not a worklet',
    `function getCount() { return 1; } function run() { 'worklet'; return getCount(); }`,
  ],
  [
    'double is not a worklet',
    `const double = (n: number) => n * 2; useDerivedValue(() => [1].map(double));`,
  ],
  [
    'commit is not a worklet',
    `const commit = () => {}; usePanGesture({ onUpdate: () => commit() });`,
  ],
  [
    'LIMIT is captured before it is defined',
    `function run() { 'worklet'; return LIMIT; } const LIMIT = 1;`,
  ],
  [
    'count is a mutable variable',
    `let count = 0; function run() { 'worklet'; return { count }; }`,
  ],
  [
    'LIMIT is captured in a default parameter',
    `const LIMIT = 1; function run(limit = LIMIT) { 'worklet'; return limit; }`,
  ],
];

const fixtureDirectory = createTemporaryDirectory();
const fixtures = FAULTY_SOURCES.map(([expectedFault, source], index) => {
  const filePath = path.join(fixtureDirectory, `${index}.ts`);
  fs.writeFileSync(filePath, `export {}; ${source}`);
  return { expectedFault, filePath };
});

const { fileNames, options } = ts.parseJsonConfigFileContent(
  JSON.parse(readText('tsconfig.json')),
  ts.sys,
  PROJECT_ROOT,
);
const program = ts.createProgram(
  [...fileNames, ...fixtures.map(fixture => fixture.filePath)],
  options,
);
const checker = program.getTypeChecker();

function findFaults(filePath: string) {
  return findWorkletFaults(program.getSourceFile(filePath)!, checker);
}

test('no worklet in src/ uses a value that a worklet runtime lacks', () => {
  const workletFiles = fileNames.filter(
    filePath => listWorklets(program.getSourceFile(filePath)!).length > 0,
  );
  expect(workletFiles).not.toEqual([]);
  expect(workletFiles.flatMap(findFaults)).toEqual([]);
});

test.each(fixtures)(
  'the analysis reports that $expectedFault',
  ({ expectedFault, filePath }) => {
    expect(findFaults(filePath)).toEqual([
      expect.stringContaining(expectedFault),
    ]);
  },
);
