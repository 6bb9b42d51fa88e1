import { loadPhoto } from '../../src/photo/loadPhoto';
import { createImage, createStripes } from '../support/images';

const FILE = { uri: 'file:///photo.jpg', name: 'photo.jpg', byteCount: 100 };

function createServices(size, sample = createStripes(['#635BFF'], 2, 2)) {
  return {
    photos: {
      measurePhoto: async () => size,
      decodePhoto: jest.fn(async () => sample),
    },
  };
}

test('an image of exactly 40 MP is decoded at 128 px', async () => {
  const services = createServices({ width: 8000, height: 5000 });
  await loadPhoto(services, FILE);

  expect(services.photos.decodePhoto).toHaveBeenCalledWith(FILE, 128);
});

test.each([
  [
    'shading',
    1,
    createImage(128, 96, (x, y) => Array(3).fill(128 * x + 96 * y)),
  ],
  ['flat areas', 2, createStripes(['#635BFF', '#0A2540'])],
])(
  'a large file with %s has a decode count of %i',
  async (_name, expected, sample) => {
    const services = createServices({ width: 4000, height: 3000 }, sample);
    await loadPhoto(services, { ...FILE, byteCount: 3_000_000 });

    expect(services.photos.decodePhoto).toHaveBeenCalledTimes(expected);
  },
);

test('the second decode of 36 MP artwork is limited to 12.6 MP', async () => {
  const services = createServices({ width: 6000, height: 6000 });
  await loadPhoto(services, FILE);

  expect(services.photos.decodePhoto).toHaveBeenLastCalledWith(FILE, 3547);
});

test('a failed second decode falls back to the 128 px copy', async () => {
  const sample = createImage(128, 96, x => [255 * x, 0, 0]);
  const services = createServices({ width: 4000, height: 3000 });
  services.photos.decodePhoto
    .mockResolvedValueOnce(sample)
    .mockRejectedValueOnce(new Error('Out of memory'));

  expect((await loadPhoto(services, FILE)).sample).toBe(sample);
});

test('an image over 40 MP is refused before it is decoded', async () => {
  const services = createServices({ width: 8001, height: 5000 });

  await expect(loadPhoto(services, FILE)).rejects.toMatchObject({
    message: 'Image too large',
    detail: 'This image is 8001 × 5000 (40.1 MP). The limit is 40 MP.',
  });
  expect(services.photos.decodePhoto).not.toHaveBeenCalled();
});

test('a fully transparent image is refused', async () => {
  const sample = createStripes(['#FF000000'], 2, 2);

  await expect(loadPhoto(createServices(sample, sample), FILE)).rejects.toThrow(
    'No colours in this image',
  );
});

test.each([
  ['This JPEG file is damaged', '\xFF\xD8\xFF\xE0'],
  ['This PNG file is damaged', '\x89PNG\r\n'],
  ["This HEIC image can't be read", '\0\0\0\x18ftypheic\0\0\0\0mif1'],
  ["This AVIF image can't be read", '\0\0\0\x18ftypmif1\0\0\0\0avif'],
  ["This file isn't an image", 'Shopping list'],
  ["This file isn't an image", ''],
])('a failed decode is explained by content: %s', async (expected, header) => {
  const services = {
    photos: { measurePhoto: () => Promise.reject(new Error('unreadable')) },
    fileExchange: { readFile: async () => Buffer.from(header, 'latin1') },
  };

  await expect(loadPhoto(services, FILE)).rejects.toMatchObject({
    message: "Can't open this image",
    detail: expect.stringContaining(expected),
  });
});
