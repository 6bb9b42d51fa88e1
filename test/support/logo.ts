import sharp from 'sharp';

const SIZE = 800;
const MARK_HEX_COLORS = ['#E01E5A', '#36C5F0', '#2EB67D', '#ECB22E'];

/** Returns a sharp image of four antialiased discs on white, each over `markFraction` of it. */
export function createLogo(markFraction) {
  const radius = SIZE * Math.sqrt(markFraction / Math.PI);
  const marks = MARK_HEX_COLORS.map(
    (hex, index) =>
      `<circle cx="${12.5 + 25 * index}%" cy="50%" r="${radius}" fill="${hex}"/>`,
  );
  const svg = `<svg width="${SIZE}" height="${SIZE}">${marks.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' });
}
