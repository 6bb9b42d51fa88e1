import { strFromU8, unzipSync } from 'fflate';
import { readDocument, writeDocument } from '../../src/document/archive';
import {
  createArchive,
  createDocument,
  createZipBomb,
} from '../support/archives';
import { EDGE_CASE_NAMES } from '../support/edgeCaseNames';
import { expectImportOf, expectRefusal } from './expectations';
import project from './fixtures/project-v2.json';

const MEGABYTE = 1024 * 1024;
const json = JSON.stringify(project);

describe('writing', () => {
  test('a document holds project.json and thumb.png', async () => {
    const entries = unzipSync(
      await writeDocument(project, Uint8Array.of(1, 2)),
    );

    expect(Object.keys(entries)).toEqual(['project.json', 'thumb.png']);
    expect(JSON.parse(strFromU8(entries['project.json']))).toEqual(project);
    expect([...entries['thumb.png']]).toEqual([1, 2]);
  });

  test('a document holds no path of this device', async () => {
    const stored = { ...project, thumbnailPath: 'thumbnails/a-1.jpg' };
    const entries = unzipSync(await writeDocument(stored, null));

    expect(strFromU8(entries['project.json'])).not.toContain('thumbnails/');
  });
});

describe('round trip', () => {
  test('only the id and timestamps change', async () => {
    await expectImportOf(await writeDocument(project, null), project);
  });

  test.each(Object.entries(EDGE_CASE_NAMES))(
    'a name survives: %s',
    async (_, name) => {
      const named = { ...project, name };
      await expectImportOf(await writeDocument(named, null), named);
    },
  );

  test.each(['', 'x'])(
    'emoji survive a chunk boundary after "%s"',
    async prefix => {
      const named = { ...project, name: prefix + '🌈'.repeat(20_000) };
      await expectImportOf(await writeDocument(named, null), named);
    },
  );
});

describe('archives that a person zipped', () => {
  test.each([
    ['no thumb.png', { 'project.json': json }],
    ['a wrapping directory', { 'Dusk/': '', 'Dusk/project.json': json }],
    ['backslash separators', { 'Dusk\\project.json': json }],
    ['a ./ prefix', { './project.json': json }],
    ['an upper-case name', { 'PROJECT.JSON': json }],
    ['a byte-order mark', { 'project.json': `\uFEFF${json}` }],
    ['a nested backup', { 'old/project.json': '{}', 'project.json': json }],
    [
      'macOS metadata',
      {
        '__MACOSX/project.json': 'x',
        '__MACOSX/Dusk/._project.json': 'x',
        'Dusk/.DS_Store': 'x',
        'Dusk/project.json': json,
      },
    ],
  ])('opens with %s', async (_, contents) => {
    await expectImportOf(createArchive(contents), project);
  });

  test('opens without compression', async () => {
    await expectImportOf(
      createArchive({ 'project.json': json }, { level: 0 }),
      project,
    );
  });

  test('two designs in one archive are refused as ambiguous', async () => {
    const archive = createArchive({
      'a/project.json': json,
      'b/project.json': json,
    });
    await expectRefusal(archive, 'more than one project.json');
  });

  test('an encrypted archive names the password as the cause', async () => {
    const archive = createDocument(project);
    archive[archive.lastIndexOf('PK\x01\x02') + 8] |= 1;
    await expectRefusal(archive, 'password');
  });

  test.each([
    ['bzip2', 12],
    ['LZMA', 14],
    ['Deflate64', 9],
  ])('%s compression is named as the cause', async (name, method) => {
    const archive = createDocument(project);
    archive.writeUInt16LE(method, archive.lastIndexOf('PK\x01\x02') + 10);
    await expectRefusal(archive, `compressed with ${name}.`);
  });

  test('opens with an archive comment', async () => {
    const comment = Buffer.from('Packed for Print');
    const archive = createDocument(project);
    archive.writeUInt16LE(comment.length, archive.length - 2);
    await expectImportOf(Buffer.concat([archive, comment]), project);
  });

  test.each([
    ['Windows-1252', Buffer.from(json, 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${json}`, 'utf16le')],
  ])('%s text is refused, naming the encoding', async (_, bytes) => {
    await expectRefusal(
      createArchive({ 'project.json': bytes }),
      "isn't saved as UTF-8",
    );
  });

  test('a name may hold a percent escape and the replacement character', async () => {
    const named = { ...project, name: '100% %C3 \uFFFD' };
    await expectImportOf(createDocument(named), named);
  });
});

describe('corrupt archives', () => {
  test.each([
    ['an empty file', Buffer.alloc(0), 'is empty'],
    ['plain JSON', Buffer.from(json), "isn't a Huefold document"],
    ['a truncated zip', createDocument(project).subarray(0, 200), 'damaged'],
    ['another kind of zip', createArchive({ 'a.txt': 'a' }), 'no project.json'],
    [
      'an empty project.json',
      createArchive({ 'project.json': '' }),
      'project.json is empty',
    ],
    ['a zip without entries', createArchive({}), 'no project.json'],
    ['a JSON list', createDocument([project]), "doesn't hold a design"],
    ['JSON null', createDocument(null), "doesn't hold a design"],
  ])('%s is refused with its cause', async (_, archive, cause) => {
    await expectRefusal(archive, cause);
  });

  test("invalid JSON is refused without the parser's text", async () => {
    const archive = createArchive({ 'project.json': '{"a":' });
    await expect(readDocument(archive)).rejects.toMatchObject({
      detail:
        "Its project.json isn't valid JSON. Look for a comment, or a missing or extra comma, quote or bracket.",
    });
  });

  test.each([0, 6])(
    'a wrong checksum is refused at compression level %i',
    async level => {
      const archive = createArchive({ 'project.json': json }, { level });
      archive[archive.lastIndexOf('PK\x01\x02') + 16] ^= 1;
      await expectRefusal(archive, 'damaged');
    },
  );

  test('a damaged thumb.png does not stop the project from opening', async () => {
    const archive = createDocument(project, { 'thumb.png': 'picture' });
    archive[archive.lastIndexOf('PK\x01\x02') + 16] ^= 1;
    await expectImportOf(archive, project);
  });
});

describe('limits', () => {
  const createPaddedArchive = byteCount =>
    createArchive({
      'project.json': json + ' '.repeat(byteCount - Buffer.byteLength(json)),
    });

  test('a project.json of exactly 1 MB opens', async () => {
    await expectImportOf(createPaddedArchive(MEGABYTE), project);
  });

  test('a project.json one byte over 1 MB is refused', async () => {
    await expectRefusal(createPaddedArchive(MEGABYTE + 1), 'limit of 1 MB');
  });

  const createDirectories = count =>
    Object.fromEntries(
      Array.from({ length: count }, (_, index) => [`${index}/`, '']),
    );

  test('an archive of 1000 entries opens', async () => {
    await expectImportOf(
      createDocument(project, createDirectories(999)),
      project,
    );
  });

  test('an archive of 1001 entries is refused, whatever count it declares', async () => {
    const archive = createDocument(project, createDirectories(1000));
    archive.writeUInt16LE(1, archive.length - 14);
    archive.writeUInt16LE(1, archive.length - 12);
    await expectRefusal(archive, 'limit of 1000 files and folders');
  });

  test('a document over 20 MB is refused', async () => {
    await expectRefusal(Buffer.alloc(20 * MEGABYTE + 1), 'limit of 20 MB');
  });

  test('an archive that inflates to 1 GB is refused in little memory', async () => {
    const archive = createZipBomb('project.json');
    const initialByteCount = process.memoryUsage().arrayBuffers;

    await expectRefusal(archive, 'limit of 1 MB');

    const addedByteCount =
      process.memoryUsage().arrayBuffers - initialByteCount;
    expect(addedByteCount).toBeLessThan(64 * MEGABYTE);
  });

  test('an unrelated entry of 1 GB is ignored', async () => {
    const archive = createZipBomb('notes.txt', { 'project.json': json });
    await expectImportOf(archive, project);
  });
});
