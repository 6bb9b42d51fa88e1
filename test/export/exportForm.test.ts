import {
  chooseSizeOption,
  createExportForm,
  resolveSize,
  setCustomSizeText,
} from '../../src/export/exportForm';
import { estimateMemoryByteCount } from '../../src/export/memoryEstimate';
import { createFixedMemory } from '../support/fixedMemory';

const SIZE_8K = { width: 7680, height: 4320 };
const SIZE_4K = { width: 3840, height: 2160 };

function resolveWidescreen(form, memory = createFixedMemory(null)) {
  return resolveSize(form, '16:9', memory.getAvailableByteCount());
}

function createCustomForm(text) {
  return setCustomSizeText(
    chooseSizeOption(createExportForm('png', 3840), 'custom', SIZE_4K),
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
  expect(selection).toMatchObject({ size: SIZE_8K, riskySize: null });
});

test('an estimate above 40% warns and preselects the next lower size', () => {
  const selection = resolveWidescreen(
    createExportForm('png', 7680),
    createFixedMemory(1_990_655_000),
  );
  expect(selection).toMatchObject({ size: SIZE_4K, riskySize: SIZE_8K });
});

test('choosing a risky size again selects it and keeps the warning', () => {
  const form = chooseSizeOption(createExportForm('png', 7680), 7680, SIZE_4K);
  expect(resolveWidescreen(form, createFixedMemory(1e9))).toMatchObject({
    size: SIZE_8K,
    riskySize: SIZE_8K,
  });
});

test('the smallest size stays available when none is safe', () => {
  const selection = resolveWidescreen(
    createExportForm('png', 7680),
    createFixedMemory(1),
  );
  expect(selection.selectedOption).toBe(1080);
});

test('unknown memory gives no warning', () => {
  expect(resolveWidescreen(createExportForm('png', 7680)).riskySize).toBeNull();
});

test('a default of 7680 is capped at 3840 for MP4', () => {
  expect(resolveWidescreen(createExportForm('mp4', 7680)).size).toEqual(
    SIZE_4K,
  );
});

test('an unfinished custom size is invalid and keeps the last valid size', () => {
  const form = createCustomForm({ width: '', height: '500' });
  expect(resolveWidescreen(form)).toMatchObject({
    size: SIZE_4K,
    isValid: false,
  });
});

test('an odd custom size becomes invalid on switching to MP4', () => {
  const form = createCustomForm({ width: '1179', height: '2556' });
  expect(resolveWidescreen(form).isValid).toBe(true);
  expect(resolveWidescreen({ ...form, format: 'mp4' }).isValid).toBe(false);
});
