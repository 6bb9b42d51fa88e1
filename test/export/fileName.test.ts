import fc from 'fast-check';
import { createSafeFileName } from '../../src/export/fileName';

test.each([
  ['Afterglow', 'Afterglow.png'],
  ['', 'Untitled.png'],
  [' \n ... ', 'Untitled.png'],
  ['../../etc/passwd', 'etc passwd.png'],
  ['Mum\'s "best" one?', "Mum's best one.png"],
  ['100% #1', '100 1.png'],
  ['Dawn 👩‍🎨', 'Dawn 👩‍🎨.png'],
  ['غروب الشمس', 'غروب الشمس.png'],
  ['photo\u202egnp.exe', 'photognp.exe.png'],
  ['CON', 'CON_.png'],
  ['lpt1.final', 'lpt1_.final.png'],
  ['Confetti', 'Confetti.png'],
])('%j becomes %j', (name, expected) => {
  expect(createSafeFileName(name, 'png')).toBe(expected);
});

test('a long name is cut at a byte limit, between code points', () => {
  expect(createSafeFileName('🌈'.repeat(500), 'png')).toBe(
    `${'🌈'.repeat(30)}.png`,
  );
});

test('any UTF-16 text gives one visible path segment within 255 bytes', () => {
  const codeUnit = fc
    .oneof(fc.nat(0x7f), fc.nat(0xffff))
    .map(code => String.fromCharCode(code));
  fc.assert(
    fc.property(
      fc.string({ unit: codeUnit, maxLength: 500, size: 'max' }),
      name => {
        const fileName = createSafeFileName(name, 'huefold');
        expect(fileName).toMatch(/^[^./\\][^/\\]*\.huefold$/);
        expect(Buffer.from(fileName).toString()).toBe(fileName);
        expect(Buffer.byteLength(fileName)).toBeLessThan(255);
      },
    ),
    { seed: 1 },
  );
});
