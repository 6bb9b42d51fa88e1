import { StorageFullError } from '../../src/services/fileStore';
import {
  describeError,
  toUserFacingError,
  UserFacingError,
} from '../../src/utils/errors';

test.each([
  new Error('SQLITE_IOERR: sqlite3 result code 10: disk I/O error'),
  new SyntaxError('Unexpected end of JSON input'),
  new Error('java.io.IOException: EIO\n\tat java.io.FileOutputStream.write'),
  'a thrown string',
])('the text of the unclassified error %s is not shown', error => {
  expect(describeError(error)).toBe(
    'Something unexpected went wrong. Try again, or restart Huefold.',
  );
});

test("a classified error is shown by its cause, under the caller's headline", () => {
  expect(
    toUserFacingError(new StorageFullError('ENOSPC'), "Can't rename"),
  ).toMatchObject({
    message: "Can't rename",
    detail: 'This device is out of storage. Free some space, then try again.',
  });
});

test('a user-facing error keeps its own headline', () => {
  const error = new UserFacingError('Image too large', 'It has 48 MP.');

  expect(toUserFacingError(error, "Can't open this file")).toBe(error);
});
