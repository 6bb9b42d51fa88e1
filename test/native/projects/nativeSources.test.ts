/** @jest-environment node */
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import path from 'node:path';
import { autolinking } from '../../../modules/huefold-native/nitro.json';
import {
  createTemporaryDirectory,
  listFiles,
  readText,
  runProgram,
} from '../support/projectFiles';

const GENERATOR_TIMEOUT_MS = 180_000;
const MODULE_DIRECTORY = 'modules/huefold-native';
const BINDINGS_DIRECTORY = `${MODULE_DIRECTORY}/nitrogen/generated`;
const FILE_EXTENSIONS = { swift: 'swift', kotlin: 'kt' };

registerDynamicLanguage({ kotlin, swift });

const outputDirectory = createTemporaryDirectory();
const projectFiles = ['android', 'ios', MODULE_DIRECTORY].flatMap(directory =>
  listFiles(directory),
);
const sourceFiles = projectFiles.filter(
  filePath =>
    /\.(swift|kt)$/.test(filePath) && !filePath.startsWith(BINDINGS_DIRECTORY),
);

function parseFile(filePath: string) {
  const language = filePath.endsWith('.swift') ? 'swift' : 'kotlin';
  return parse(language, readText(filePath)).root();
}

/** The parser marks unexpected text as ERROR, and inserts an empty token for a missing one. */
function findSyntaxErrorLines(node: SgNode): number[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError
    ? [node.range().start.line + 1]
    : node.children().flatMap(findSyntaxErrorLines);
}

/** Returns each function's name, parameters and return type, without whitespace. */
function readSignatures(fileName: string, signaturePattern: RegExp) {
  const filePath = projectFiles.find(
    candidate => path.basename(candidate) === fileName,
  )!;
  return [...readText(filePath).matchAll(signaturePattern)].map(match =>
    match[1].replace(/\s/g, ''),
  );
}

function readDirectory(directory: string) {
  return Object.fromEntries(
    listFiles(directory).map(filePath => [
      path.relative(directory, filePath),
      readText(filePath),
    ]),
  );
}

test.each(sourceFiles)('%s parses', filePath => {
  expect(findSyntaxErrorLines(parseFile(filePath))).toEqual([]);
});

test.each([
  ['swift', 'func getCount() -> Int { return max(1, 2 }'],
  ['kotlin', 'fun getCount(): Int { return maxOf(1, 2 }'],
])(
  'the %s syntax check reports an unclosed parenthesis',
  (language, source) => {
    expect(findSyntaxErrorLines(parse(language, source).root())).toContain(1);
  },
);

test.each(Object.values(autolinking).flatMap(Object.values))(
  '$implementationClassName in $language has every method of its generated specification',
  ({ language, implementationClassName }) => {
    const extension = FILE_EXTENSIONS[language];
    const signaturePattern =
      language === 'swift'
        ? /func (\w+\([^{}]*?\) throws -> [\w<>]+)/g
        : /(?:abstract|override) fun (?!toString|initHybrid|createCxxPart)(\w+\([^)]*\): [\w<>]+)/g;
    const expected = readSignatures(
      `${implementationClassName}Spec.${extension}`,
      signaturePattern,
    );
    const actual = readSignatures(
      `${implementationClassName}.${extension}`,
      signaturePattern,
    );

    expect(expected).not.toEqual([]);
    expect(actual).toEqual(expect.arrayContaining(expected));
  },
);

test(
  'the committed bindings equal the output of nitrogen',
  async () => {
    await runProgram(
      'node_modules/.bin/nitrogen',
      [`--out=${outputDirectory}`],
      MODULE_DIRECTORY,
    );
    expect(readDirectory(BINDINGS_DIRECTORY)).toEqual(
      readDirectory(outputDirectory),
    );
  },
  GENERATOR_TIMEOUT_MS,
);

test("no file carries the template's name", () => {
  const templatePattern = /hello ?(world|app)|org\.reactjs\.native\.example/i;
  expect(
    projectFiles.filter(filePath =>
      templatePattern.test(filePath + readText(filePath)),
    ),
  ).toEqual([]);
});

test('the projects hold no signing key', () => {
  expect(
    projectFiles.filter(filePath =>
      /\.(jks|keystore|p12|mobileprovision)$/.test(filePath),
    ),
  ).toEqual([]);
});
