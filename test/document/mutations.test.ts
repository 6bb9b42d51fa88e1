import fc from 'fast-check';
import * as v from 'valibot';
import { readDocument } from '../../src/document/archive';
import { InvalidDocumentError } from '../../src/document/errors';
import { projectSchema } from '../../src/document/schema';
import { createArchive, createDocument } from '../support/archives';
import { replaceField } from './expectations';
import project from './fixtures/project-v2.json';

const RUN_OPTIONS = { seed: 20260104, numRuns: 400 };
const json = JSON.stringify(project);

/** Returns null for the specified refusal, and rejects on any other failure. */
function readOrRefuse(archive) {
  return readDocument(archive).catch(error => {
    expect(error).toBeInstanceOf(InvalidDocumentError);
    expect(error.detail).not.toMatch(/undefined|\[object/);
    return null;
  });
}

async function expectValidOrRefused(archive) {
  const document = await readOrRefuse(archive);
  if (document?.kind === 'editable') {
    expect(v.parse(projectSchema, document.project)).toEqual(document.project);
  }
}

function listFieldPaths(value) {
  return Object.entries(value).flatMap(([key, child]) => [
    key,
    ...(typeof child === 'object' && child !== null
      ? listFieldPaths(child).map(path => `${key}.${path}`)
      : []),
  ]);
}

describe.each([0, 6])('an archive at compression level %i', level => {
  const archive = createArchive(
    { 'project.json': json, 'thumb.png': 'PNG' },
    { level },
  );
  const offsetArbitrary = fc.nat(archive.length - 1);

  async function expectUnchangedOrRefused(mutatedArchive) {
    const document = await readOrRefuse(mutatedArchive);
    if (document) {
      const { id, createdAt, updatedAt } = project;
      expect({ ...document.project, id, createdAt, updatedAt }).toEqual(
        project,
      );
    }
  }

  test('with overwritten bytes opens unchanged or is refused', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(offsetArbitrary, fc.nat(255)), {
          minLength: 1,
          maxLength: 3,
        }),
        writes => {
          const mutated = Buffer.from(archive);
          writes.forEach(([offset, byte]) => mutated.writeUInt8(byte, offset));
          return expectUnchangedOrRefused(mutated);
        },
      ),
      RUN_OPTIONS,
    ));

  test('with a range removed opens unchanged or is refused', () =>
    fc.assert(
      fc.asyncProperty(offsetArbitrary, offsetArbitrary, (start, length) =>
        expectUnchangedOrRefused(
          Buffer.concat([
            archive.subarray(0, start),
            archive.subarray(start + length),
          ]),
        ),
      ),
      RUN_OPTIONS,
    ));
});

test.each([1, 2, 3])(
  'version %i with any value in any field opens or is refused',
  schemaVersion =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...listFieldPaths(project)),
        fc.option(fc.jsonValue(), { nil: undefined }),
        (path, value) =>
          expectValidOrRefused(
            createDocument(
              replaceField({ ...project, schemaVersion }, path, value),
            ),
          ),
      ),
      RUN_OPTIONS,
    ),
);

test('JSON with mistyped text opens or is refused', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(json.length),
      fc.nat(3),
      fc.constantFrom('', ',', '"', '}', '-', '9', 'e999', '\\', '\u0000'),
      (start, length, typo) =>
        expectValidOrRefused(
          createArchive({
            'project.json':
              json.slice(0, start) + typo + json.slice(start + length),
          }),
        ),
    ),
    RUN_OPTIONS,
  ));
