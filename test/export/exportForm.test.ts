import {
  chooseLongEdge,
  createExportForm,
  setCustomSizeText,
  toggleCustomSize,
  toggleSize,
} from '../../src/export/exportForm';
import { estimateMemoryByteCount } from '../../src/export/memoryEstimate';
import { resolveSizes } from '../../src/export/sizeSelection';
import { createFixedMemory } from '../support/fixedMemory';

const SIZE_8K = { width: 7680, height: 4320 };
const SIZE_4K = { width: 3840, height: 2160 };
const FULL_HD_PHONE = { width: 360, height: 640, scale: 3 };

function resolveWidescreen(form, memory = createFixedMemory(null)) {
  return resolveSizes(form, {
    aspectRatio: '16:9',
    screen: FULL_HD_PHONE,
    availableByteCount: memory.getAvailableByteCount(),
  });
}

function createCustomForm(text) {
  return setCustomSizeText(
    toggleCustomSize(createExportForm('png', 3840), SIZE_4K),
    text,
  );
}

test('the memory estimate is 8 bytes a pixel in 3 buffers', () => {
  expect(estimateMemoryByteCount(SIZE_8K)).toBe(796_262_400);
});

test('an estimate of exactly 40% of available memory gives no warning', () => {
  const selection = resolveWidescreen(
    createExportForm('png', 7680),
    createFixedMemory(1_990_656_000),
  );
  expect(selection).toMatchObject({ sizes: [SIZE_8K], riskySize: null });
});

test('an estimate above 40% warns and preselects the next lower size', () => {
  const selection = resolveWidescreen(
    createExportForm('png', 7680),
    createFixedMemory(1_990_655_000),
  );
  expect(selection).toMatchObject({ sizes: [SIZE_4K], riskySize: SIZE_8K });
});

test('choosing a risky size again selects it and keeps the warning', () => {
  const form = chooseLongEdge(createExportForm('png', 7680), 7680);
  expect(resolveWidescreen(form, createFixedMemory(1e9))).toMatchObject({
    sizes: [SIZE_8K],
    riskySize: SIZE_8K,
  });
});

test('the smallest size stays available when none is safe', () => {
  const selection = resolveWidescreen(
    createExportForm('png', 7680),
    createFixedMemory(1),
  );
  expect(selection.longEdge).toBe(1080);
});

test('unknown memory gives no warning', () => {
  expect(resolveWidescreen(createExportForm('png', 7680)).riskySize).toBeNull();
});

test('a default of 7680 is capped at 3840 for MP4', () => {
  expect(resolveWidescreen(createExportForm('mp4', 7680)).sizes).toEqual([
    SIZE_4K,
  ]);
});

test('an unfinished custom size is invalid and keeps the last valid size', () => {
  const form = createCustomForm({ width: '', height: '500' });
  expect(resolveWidescreen(form)).toMatchObject({
    sizes: [SIZE_4K],
    isValid: false,
  });
});

test('an odd custom size becomes invalid on switching to MP4', () => {
  const form = createCustomForm({ width: '1179', height: '2556' });
  expect(resolveWidescreen(form).isValid).toBe(true);
  expect(resolveWidescreen({ ...form, format: 'mp4' }).isValid).toBe(false);
});

describe('ticked sizes', () => {
  const tickSizes = (...sizeIds) =>
    sizeIds.reduce(toggleSize, createExportForm('png', 3840));

  test('replace the long edge, in the order of the tiles', () => {
    expect(resolveWidescreen(tickSizes('square', 'slide'))).toMatchObject({
      longEdge: null,
      sizes: [
        { width: 1920, height: 1080 },
        { width: 1080, height: 1080 },
      ],
    });
  });

  test('include a custom size', () => {
    const form = toggleCustomSize(tickSizes('square'), SIZE_8K);
    expect(resolveWidescreen(form).sizes).toEqual([
      { width: 1080, height: 1080 },
      SIZE_8K,
    ]);
  });

  test('give one file when two are equal', () => {
    expect(resolveWidescreen(tickSizes('phone', 'story')).sizes).toEqual([
      { width: 1080, height: 1920 },
    ]);
  });

  test('return to the long edge when the last is unticked', () => {
    expect(resolveWidescreen(tickSizes('story', 'story')).sizes).toEqual([
      SIZE_4K,
    ]);
  });

  test('are cleared by choosing a long edge', () => {
    const form = chooseLongEdge(tickSizes('story', 'slide'), 7680);
    expect(resolveWidescreen(form).sizes).toEqual([SIZE_8K]);
  });

  test('warn about the largest', () => {
    const selection = resolveWidescreen(
      tickSizes('square', 'tablet'),
      createFixedMemory(2e8),
    );
    expect(selection.riskySize).toEqual({ width: 2048, height: 2732 });
  });
});
