import { hasMinorColors } from '../../src/photo/minorColors';
import { createProjectFromPhoto } from '../../src/photo/projectFromPhoto';
import { loadPhotoWithSharp } from '../support/images';
import { createLogo } from '../support/logo';

describe.each(['png', 'jpeg', 'webp'])('in a %s logo', format => {
  test.each([
    [0.0005, true],
    [0.003, true],
    [0.008, true],
    [0.015, true],
    [0.04, false],
    [0, false],
  ])(
    'marks that each cover %d are minor colours: %s',
    async (markFraction, expected) => {
      const bytes = await createLogo(markFraction).toFormat(format).toBuffer();
      const photo = await loadPhotoWithSharp(bytes);
      const { palette } = createProjectFromPhoto(photo, 8);

      expect(hasMinorColors(photo.sample, palette)).toBe(expected);
    },
  );
});
