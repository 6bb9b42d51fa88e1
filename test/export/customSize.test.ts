import { parseEdge } from '../../src/export/customSize';

test.each([
  '1920',
  ' 1920 ',
  '1,920',
  '1.920',
  '1 920',
  '1\u202f920',
  '1920px',
  '1,920 PX',
  '١٩٢٠',
  '１９２０',
])('%j is read as 1920', text => {
  expect(parseEdge(text, 'png')).toEqual({ pixelCount: 1920 });
});

test.each(['', 'wide', '-1920', '1920.5', '19,20', '1e3', '0x780'])(
  '%j is not a size',
  text => {
    expect(parseEdge(text, 'png')).toEqual({
      errorMessage: 'Enter a whole number of pixels',
    });
  },
);

test.each([
  ['0', 'png', 'Use 16 to 7680 pixels'],
  ['7681', 'webp', 'Use 16 to 7680 pixels'],
  ['3842', 'mp4', 'Use 16 to 3840 pixels'],
  ['1179', 'mp4', 'MP4 needs an even number: try 1178 or 1180'],
])('%s is refused for %s with the reason', (text, format, errorMessage) => {
  expect(parseEdge(text, format)).toEqual({ errorMessage });
});
