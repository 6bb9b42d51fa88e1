import { parseRenderArguments } from '../../dev/tools/renderArguments';

const parseOptions = (fileName, ...options) =>
  parseRenderArguments(['design.huefold', '--out', fileName, ...options]);

test.each(['1179x2556', '1179X2556', '1179 × 2556', '1,179px x 2,556px'])(
  '--size %j is 1179 by 2556',
  text => {
    expect(parseOptions('out.png', '--size', text).exactSize).toEqual({
      width: 1179,
      height: 2556,
    });
  },
);

test.each([
  ['out.png', [], { colorSpace: 'p3' }],
  ['out.png', ['--color-space', 'sRGB'], { colorSpace: 'srgb' }],
  ['out.mp4', ['--web'], { isForWeb: true }],
])('%s %j gives %j', (fileName, options, expectedOptions) => {
  expect(parseOptions(fileName, ...options).options).toMatchObject(
    expectedOptions,
  );
});

test.each([
  ['out.png', '--size 1920', '--size must be WIDTHxHEIGHT'],
  ['out.png', '--size 1x2x3', '--size must be WIDTHxHEIGHT'],
  ['out.png', '--size 9000x100', 'Use 16 to 7680 pixels'],
  ['out.mp4', '--size 1179x2556', 'MP4 needs an even number'],
  ['out.png', '--size 64x64 --long-edge 64', 'either --size or --long-edge'],
  ['out.png', '--color-space cmyk', '--color-space must be srgb or p3'],
  ['out.webp', '--color-space p3', '--color-space p3 needs a .png file'],
  ['out.png', '--web', '--web needs an .mp4 file'],
])('%s %s is refused with the reason', (fileName, options, message) => {
  expect(() => parseOptions(fileName, ...options.split(' '))).toThrow(message);
});
