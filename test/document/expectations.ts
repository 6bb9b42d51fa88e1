import { readDocument } from '../../src/document/archive';

/** Asserts that `archive` opens as `original` with a new id and timestamps. */
export async function expectImportOf(archive, original) {
  expect(await readDocument(archive)).toEqual({
    kind: 'editable',
    project: {
      ...original,
      id: expect.not.stringContaining(original.id),
      createdAt: expect.not.stringContaining(original.createdAt),
      updatedAt: expect.not.stringContaining(original.updatedAt),
    },
  });
}

export function expectRefusal(archive, cause) {
  return expect(readDocument(archive)).rejects.toMatchObject({
    message: "Can't open this file",
    detail: expect.stringContaining(cause),
  });
}

/** Returns a copy of `fields` with the value at a dotted `path` replaced. */
export function replaceField(fields, path, value) {
  const copy = JSON.parse(JSON.stringify(fields));
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], copy)[lastKey] = value;
  return copy;
}

/** Returns the expected result of upgrading the version 1 project `fields`. */
export function addVersion2Defaults(fields) {
  return {
    ...fields,
    folds: [],
    frame: {
      fit: 'stretch',
      offsetX: 0,
      offsetY: 0,
      scale: 1,
      rotation: 0,
      mirrored: false,
    },
    motion: { ...fields.motion, colorShift: 0 },
    schemaVersion: 2,
  };
}
