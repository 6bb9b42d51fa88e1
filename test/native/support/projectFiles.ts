import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.join(__dirname, '../../..');

const BUILD_OUTPUT_NAMES = [
  'Pods',
  'build',
  '.cxx',
  '.gradle',
  '.kotlin',
  '.idea',
  '.DS_Store',
];

export function resolvePath(...segments: string[]) {
  return path.resolve(PROJECT_ROOT, ...segments);
}

export function readText(filePath: string) {
  return fs.readFileSync(resolvePath(filePath), 'utf8');
}

export function findMissingFiles(filePaths: string[]) {
  return filePaths.filter(filePath => !fs.existsSync(resolvePath(filePath)));
}

/** Lists files recursively, without the output of a local phone build. */
export function listFiles(directory: string, pattern = /./): string[] {
  return fs
    .readdirSync(resolvePath(directory), { withFileTypes: true })
    .filter(entry => !BUILD_OUTPUT_NAMES.includes(entry.name))
    .flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    })
    .filter(filePath => pattern.test(filePath));
}

/** Throws on malformed XML. Every element becomes an array, and namespace prefixes are dropped. */
export function readXml(filePath: string) {
  const text = readText(filePath);
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw new Error(
      `${filePath}:${validation.err.line}: ${validation.err.msg}`,
    );
  }
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(text);
}

/** Returns a directory that is deleted after the calling file's tests. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'huefold-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

/** Resolves to the standard output, and rejects on a non-zero exit status. */
export async function runProgram(
  programPath: string,
  args: string[],
  directory = '.',
) {
  // Jest's variables would switch Babel and its plugins to their test behaviour.
  const env = {
    ...process.env,
    NODE_ENV: undefined,
    JEST_WORKER_ID: undefined,
  };
  const { stdout } = await promisify(execFile)(resolvePath(programPath), args, {
    cwd: resolvePath(directory),
    env,
    maxBuffer: Infinity,
  });
  return stdout;
}
