import { unrollLoop } from '../../shader/unrollLoop';
import { getItem } from '../../utils/getItem';

const PAIR_SHADER = `
// How much the variance of a mix counts against it. Near inks are preferred,
// and opposite hues, whose mix is muddy, are avoided.
const float CONTRAST_COST = 0.05;
const float CHROMA_CONTRAST_COST = 0.14;

// From the colour to an ink.
struct Offset {
  float3 vector;
  float squaredLength;
  float gray;  // The component along the neutral axis.
};

Offset measureOffset(float3 vector) {
  return Offset(vector, dot(vector, vector), 0.57735 * (vector.r + vector.g + vector.b));
}

// Returns the second ink's share in the pair's cheapest mix, and the cost of
// that mix: its squared distance from the colour, plus its weighted variance.
float2 fitPair(Offset first, Offset second) {
  float product = dot(first.vector, second.vector);
  float projection = first.squaredLength - product;
  float squaredSpan = projection + second.squaredLength - product;
  float graySpan = first.gray - second.gray;
  float varianceCost = squaredSpan
    * (CONTRAST_COST + CHROMA_CONTRAST_COST * min(squaredSpan - graySpan * graySpan, 1));
  float slope = 2 * projection - varianceCost;
  float curvature = squaredSpan - varianceCost;
  float share = saturate(0.5 * slope / curvature);
  return float2(share, first.squaredLength + share * (share * curvature - slope));
}

// Pairs that are nearly as cheap as the cheapest take part, so a change of pair
// leaves no seam. Those no better than the nearest ink alone do not.
float getMaxCost(float minPairCost, float minInkCost) {
  return min(2.6 * minPairCost, mix(minPairCost, minInkCost, 0.9)) + 1e-5;
}

void addPair(float2 fit, float maxCost, inout float firstWeight, inout float secondWeight) {
  float saving = max(maxCost - fit.y, 0);
  float weight = saving * saving;
  float secondPart = weight * fit.x;
  firstWeight += weight - secondPart;
  secondWeight += secondPart;
}
`;

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Nests the calls as a balanced tree, because SkSL limits the depth of an expression. */
function buildReduction(functionName: string, terms: string[]): string {
  if (terms.length === 1) {
    return getItem(terms, 0);
  }
  const middleIndex = Math.floor(terms.length / 2);
  const first = buildReduction(functionName, terms.slice(0, middleIndex));
  const second = buildReduction(functionName, terms.slice(middleIndex));
  return `${functionName}(${first}, ${second})`;
}

/** Returns statements that set `weightN` for each `inkN`, in proportion to its share of `color`. */
function buildWeights(inkCount: number): string {
  if (inkCount === 1) {
    return '  float weight0 = 1;';
  }
  const pairs = listIndexes(inkCount).flatMap(second =>
    listIndexes(second).map(first => ({
      first,
      second,
      fit: `fit${first}${second}`,
    })),
  );
  const costs = pairs.map(({ fit }) => `${fit}.y`);
  const inkCosts = listIndexes(inkCount).map(
    index => `offset${index}.squaredLength`,
  );
  return [
    ...listIndexes(inkCount).flatMap(index => [
      `  Offset offset${index} = measureOffset(ink${index} - color);`,
      `  float weight${index} = 0;`,
    ]),
    ...pairs.map(
      ({ first, second, fit }) =>
        `  float2 ${fit} = fitPair(offset${first}, offset${second});`,
    ),
    `  float maxCost = getMaxCost(${buildReduction('min', costs)}, ${buildReduction('min', inkCosts)});`,
    ...pairs.map(
      ({ first, second, fit }) =>
        `  addPair(${fit}, maxCost, weight${first}, weight${second});`,
    ),
  ].join('\n');
}

/** Returns SkSL that defines `separateInks` for `inkCount` inks. It follows a screen's source. */
export function buildSeparationSource(inkCount: number): string {
  const indexes = listIndexes(inkCount);
  const weights = indexes.map(index => `weight${index}`);
  const weightedInks = indexes.map(index => `weight${index} * ink${index}`);
  return `
uniform float3 inks[${inkCount}];  // From the darkest to the lightest.
uniform float minInkRatio;  // An ink with less than this fraction of the main ink's weight is left out.

struct Separation {
  float3 nearestMix;  // The mix of inks that is nearest to the colour.
  float3 printedColor;
  float mainShare;    // That of the ink that covers the most.
};

${PAIR_SHADER}

// Starts with a slope of zero, so an ink thins out with no visible boundary.
float trimWeight(float excess) {
  float positive = max(excess, 0);
  return positive * positive / (positive + 0.08);
}

// Each ink takes the screen's thresholds that follow those of the darker inks.
Separation separateInks(float3 color, Screen screen) {
${unrollLoop(inkCount, index => `  float3 ink${index} = inks[${index}];`)}
${buildWeights(inkCount)}
  float totalWeight = ${weights.join(' + ')};
  float3 nearestMix = (${weightedInks.join(' + ')}) * (1 / totalWeight);

  float inverseMaxWeight = 1 / ${buildReduction('max', weights)};
  // A trace of ink would be a hairline round each dot, so a fuller mix leaves more out.
  float minRatio = mix(minInkRatio, 1, 0.12 * (totalWeight * inverseMaxWeight - 1));
${weights.map(weight => `  ${weight} = trimWeight(${weight} * inverseMaxWeight - minRatio);`).join('\n')}
  float sharePerWeight = 1 / (${weights.join(' + ')});

  float3 printedColor = ink${inkCount - 1};
  float share = 0;
${unrollLoop(
  inkCount - 1,
  index => `  share += weight${index} * sharePerWeight;
  printedColor += (ink${index} - ink${index + 1}) * getCoverage(screen, share);`,
)}
  return Separation(nearestMix, printedColor, trimWeight(1 - minRatio) * sharePerWeight);
}
`;
}
