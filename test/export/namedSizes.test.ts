import { listNamedSizes } from '../../src/export/namedSizes';

const PHONE = { width: 393, height: 852, scale: 3 };
const TURNED_PHONE = { width: 852, height: 393, scale: 3 };
const TABLET = { width: 1366, height: 1024, scale: 2 };
const DISPLAY_5K = { width: 2560, height: 1440, scale: 2 };

test.each([
  ['png', PHONE, 'This phone', { width: 1179, height: 2556 }],
  ['png', TURNED_PHONE, 'This phone', { width: 1179, height: 2556 }],
  ['mp4', PHONE, 'This phone', { width: 1180, height: 2556 }],
  ['png', TABLET, 'This tablet', { width: 2732, height: 2048 }],
  ['mp4', DISPLAY_5K, 'This tablet', { width: 3840, height: 2160 }],
])('%s on %j offers %s at %j', (format, screen, name, size) => {
  expect(listNamedSizes(screen, format)).toContainEqual(
    expect.objectContaining({ name, size }),
  );
});

test('a tablet also offers a phone size', () => {
  expect(listNamedSizes(TABLET, 'png').map(({ name }) => name)).toEqual([
    'Phone',
    'This tablet',
    'Desktop',
    'Slide',
    'Story',
    'Square',
  ]);
});
