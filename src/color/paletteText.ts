import { convertToSpace } from './conversion';
import { formatHexColor } from './hex';
import type { Color } from './types';

const P3_DECIMAL_COUNT = 5;

function formatSrgbHex(color: Color): string {
  return formatHexColor(convertToSpace(color, 'srgb'));
}

function formatCssP3(color: Color): string {
  const { r, g, b, a } = convertToSpace(color, 'p3');
  const [red, green, blue, alpha] = [r, g, b, a].map(channel =>
    Number(channel.toFixed(P3_DECIMAL_COUNT)),
  );
  const alphaSuffix = a < 1 ? ` / ${alpha}` : '';
  return `color(display-p3 ${red} ${green} ${blue}${alphaSuffix})`;
}

export function formatPaletteAsHex(palette: Color[]): string {
  return palette.map(formatSrgbHex).join(', ');
}

/**
 * A custom property accepts any value, so a second declaration would override
 * the fallback in every browser. The P3 values therefore need `@supports`.
 */
export function formatPaletteAsCss(palette: Color[]): string {
  const formatRootRule = (formatValue: (color: Color) => string) => [
    ':root {',
    ...palette.map(
      (color, index) => `  --color-${index + 1}: ${formatValue(color)};`,
    ),
    '}',
  ];
  return [
    ...formatRootRule(formatSrgbHex),
    '',
    '@supports (color: color(display-p3 0 0 0)) {',
    ...formatRootRule(formatCssP3).map(line => `  ${line}`),
    '}',
    '',
  ].join('\n');
}
