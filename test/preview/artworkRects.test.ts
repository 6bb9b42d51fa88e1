import { ASPECT_RATIO_VALUES } from '../../src/document/aspectRatio';
import { getFreeRect } from '../../src/screens/preview/previewLayout';
import {
  getPlainRect,
  getWebHeaderRect,
} from '../../src/screens/preview/scenes/artworkRects';

jest.mock(
  'react-native-reanimated',
  () => require('../native/support/reanimatedMock').reanimatedMock,
);

const INSETS = { top: 20, right: 0, bottom: 14, left: 0 };

describe.each(Object.entries(ASPECT_RATIO_VALUES))(
  'for a %s design',
  (_ratio, designAspect) => {
    const createSpace = (width, height) => ({
      windowSize: { width, height },
      freeRect: getFreeRect({ width, height }, INSETS),
      designAspect,
    });

    test("Plain has the design's ratio", () => {
      const { width, height } = getPlainRect(createSpace(390, 844));
      expect(width / height).toBeCloseTo(designAspect, 2);
    });

    test("Web has the design's ratio on a 390 pt phone", () => {
      const { width, height } = getWebHeaderRect(createSpace(390, 844));
      expect(width / height).toBeCloseTo(designAspect, 2);
    });

    test('Web is at least 240 pt wide on a 320 pt phone', () => {
      const { width } = getWebHeaderRect(createSpace(320, 568));
      expect(width).toBeGreaterThanOrEqual(240);
    });
  },
);
