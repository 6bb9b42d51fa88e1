import type { Fold } from '../../document/types';
import type { PassProgram } from '../../shader/shaderPass';
import type { Rect } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
import { ROW_GROWTH_COUNT, type AtlasLayout } from './edgeAtlas';
import { FOLD_PROFILE_SHADER, type FoldProfile } from './foldProfile';
import { getFoldUniform, PIXEL_HALF_WIDTH, SPLINE_SHADER } from './foldShader';
import type { SolvedMesh } from './solveMesh';

// Edge coordinates are `EdgeSample.parameter` and the signed distance from the
// edge. The vectors of a fold are those of `getFoldUniform`.

const WRITER_SHADER = `
uniform float2x2 restPixelAxes;
uniform float2 atlasRows;  // sideRowCount, rowScale

float2 mapFromCurve(float2 coordinates, float4 line, float4 extra, float4 knots, float4 weights) {
  float2 spline = evaluateSpline(coordinates.x, line.zw, extra.z, knots, weights);
  float y = spline.x + coordinates.y * sqrt(1 + spline.y * spline.y);
  return coordinates.x * line.xy + y * float2(-line.y, line.x);
}

float2 mapFromRing(float2 coordinates, float4 ring) {
  // A GPU's sine and cosine are too inexact for the radius of a horizon.
  float2 direction = normalize(float2(cos(coordinates.x), sin(coordinates.x)));
  return ring.xy + (ring.z - coordinates.y) * direction;
}

// A hyperbolic sine, which SkSL lacks.
float getRowDistance(float rowOffset) {
  float growth = exp(rowOffset / ${ROW_GROWTH_COUNT});
  return atlasRows.y * 0.5 * (growth - 1 / growth);
}
`;

/** Each defines `getEdgeOffsets`: the edge coordinates of a position, with the parameter counted from `start`, and the edge's normal. */
const EDGE_OFFSET_SHADERS: Record<Fold['shape'], string> = {
  curve: `${SPLINE_SHADER}
uniform float4 fold[6];

float4 getEdgeOffsets(float2 plane, float start) {
  float4 line = fold[2];
  float x = dot(plane, line.xy);
  float2 spline = evaluateSpline(x, line.zw, fold[3].z, fold[4], fold[5]);
  float2 across = float2(-line.y, line.x);
  float cosine = inversesqrt(1 + spline.y * spline.y);
  return float4(x - start, float3(dot(plane, across) - spline.x, across - spline.y * line.xy) * cosine);
}
`,
  ring: `
uniform float4 fold[4];

float4 getEdgeOffsets(float2 plane, float start) {
  float3 ring = fold[2].xyz;
  float2 offset = plane - ring.xy;
  // atan is undefined at the centre.
  float angle = offset == float2(0) ? 0 : atan(offset.y, offset.x);
  return float4(mod(angle - start, ${2 * Math.PI}), ring.z - length(offset), offset / ring.z);
}
`,
};

const READER_SHADER = `${FOLD_PROFILE_SHADER}
uniform float2x2 restPixelAxes;
uniform float2 bandColumns;  // start, density
uniform float3 bandRows;  // row of the edge, greatest offset from it, rowScale

// The inverse of the writer's getRowDistance.
float getRowOffset(float distance, float rowScale) {
  float ratio = abs(distance) / rowScale;
  return sign(distance) * ${ROW_GROWTH_COUNT} * log(ratio + sqrt(1 + ratio * ratio));
}

// The atlas is antialiased for resting pixels. This maps the edge's width for a
// moved pixel onto that width, and returns to the identity at four half widths.
float correctDistance(float distance, float2 normal, float2 plane, float2x2 pixelAxes) {
  float2 halfWidths = max(
    ${PIXEL_HALF_WIDTH} * float2(length(normal * restPixelAxes), length(normal * pixelAxes)) + 1e-9,
    getHalfWidth(plane, fold[1], fold[0].x));
  float depth = abs(distance) / halfWidths.y;
  return distance + sign(distance) * (halfWidths.x - halfWidths.y) * max(min(depth, (4 - depth) / 3), 0);
}

float4 getMeshColor(float2 plane, float2x2 pixelAxes) {
  float2 columns = bandColumns;
  float3 rows = bandRows;
  float4 offsets = getEdgeOffsets(plane, columns.x);
  float distance = correctDistance(offsets.y, offsets.zw, plane, pixelAxes);
  float rowOffset = clamp(getRowOffset(distance, rows.z), -rows.y, rows.y);
  return sampleInput(float2(1 + offsets.x * columns.y, rows.x + rowOffset) - halfExtent);
}
`;

function buildBandStatement({ edge }: FoldProfile, index: number): string {
  'worklet';
  const fold = `fold${index}`;
  const coordinates = `float2(atlasColumns[${index}].x + (texel.x - 1) / atlasColumns[${index}].y, distance)`;
  const position =
    edge.shape === 'ring'
      ? `mapFromRing(${coordinates}, ${fold}[2])`
      : `mapFromCurve(${coordinates}, ${fold}[2], ${fold}[3], ${fold}[4], ${fold}[5])`;
  return `if (foldIndex == ${index}) { plane = ${position}; }`;
}

export function createAtlasWriter(
  mesh: SolvedMesh,
  { columns, sideRowCount, rowScale, pixelAxes }: AtlasLayout,
): PassProgram {
  'worklet';
  return {
    source: `${mesh.source}${WRITER_SHADER}
uniform float2 atlasColumns[${columns.length}];

float4 getColor(float2 position, float4 inputColor) {
  float2 texel = position + halfExtent;
  float foldIndex = floor(texel.y / (2 * atlasRows.x));
  float distance = getRowDistance(texel.y - (2 * foldIndex + 1) * atlasRows.x);
  float2 plane = float2(0);
  ${mesh.foldProfiles.map(buildBandStatement).join('\n  ')}
  return getMeshColor(plane, restPixelAxes);
}
`,
    uniforms: {
      ...mesh.uniforms,
      detailScale: 1,
      restPixelAxes: pixelAxes,
      atlasRows: [sideRowCount, rowScale],
      atlasColumns: columns.flatMap(({ start, density }) => [start, density]),
    },
  };
}

/** Returns a program that defines `getMeshColor`, as the mesh's does, from `rect` in the band of one fold. */
export function createAtlasReader(
  profile: FoldProfile,
  foldIndex: number,
  { columns, rowScale, pixelAxes }: AtlasLayout,
  rect: Rect,
): PassProgram {
  'worklet';
  const { start, density } = getItem(columns, foldIndex);
  return {
    source: EDGE_OFFSET_SHADERS[profile.edge.shape] + READER_SHADER,
    uniforms: {
      fold: getFoldUniform(profile),
      restPixelAxes: pixelAxes,
      bandColumns: [start, density],
      bandRows: [rect.y + rect.height / 2, (rect.height - 1) / 2, rowScale],
    },
  };
}
