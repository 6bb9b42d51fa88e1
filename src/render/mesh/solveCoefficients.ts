import type { OklabColor } from '../../color/conversion';
import type { FactorEntry, FactorRow } from './factorizeWeights';
import { expandAlpha } from './gamut';

/** What the shader blends: a colour, and the moments that `getArcShift` reads. */
export interface Channels extends OklabColor {
  aa: number;
  ab: number;
  bb: number;
  chroma: number;
}

function getChannels({ l, a, b, alpha }: OklabColor, scale: number): Channels {
  'worklet';
  return {
    l: scale * l,
    a: scale * a,
    b: scale * b,
    alpha: scale * expandAlpha(alpha),
    aa: scale * a * a,
    ab: scale * a * b,
    bb: scale * b * b,
    chroma: scale * Math.sqrt(a * a + b * b),
  };
}

/** Returns `(rightSide − row · unknowns) / diagonal`, for all channels in one pass over `row`. */
function substituteRow(
  rightSide: Channels,
  row: FactorEntry[],
  unknowns: Channels[],
  diagonal: number,
): Channels {
  'worklet';
  let { l, a, b, alpha, aa, ab, bb, chroma } = rightSide;
  for (let index = 0; index < row.length; index++) {
    const { column, value } = row[index] as FactorEntry;
    const known = unknowns[column] as Channels;
    l -= value * known.l;
    a -= value * known.a;
    b -= value * known.b;
    alpha -= value * known.alpha;
    aa -= value * known.aa;
    ab -= value * known.ab;
    bb -= value * known.bb;
    chroma -= value * known.chroma;
  }
  return {
    l: l / diagonal,
    a: a / diagonal,
    b: b / diagonal,
    alpha: alpha / diagonal,
    aa: aa / diagonal,
    ab: ab / diagonal,
    bb: bb / diagonal,
    chroma: chroma / diagonal,
  };
}

/** Returns the channels to give the kernels, so that their weighted mean at point i is `colors[i]`. */
export function solveCoefficients(
  factorRows: FactorRow[],
  colors: OklabColor[],
): Channels[] {
  'worklet';
  const unknowns: Channels[] = [];
  factorRows.forEach(({ lower, weightSum }, index) => {
    const rightSide = getChannels(colors[index] as OklabColor, weightSum);
    unknowns[index] = substituteRow(rightSide, lower, unknowns, 1);
  });
  for (let index = factorRows.length - 1; index >= 0; index--) {
    const { upper, diagonal } = factorRows[index] as FactorRow;
    const rightSide = unknowns[index] as Channels;
    unknowns[index] = substituteRow(rightSide, upper, unknowns, diagonal);
  }
  return unknowns;
}
