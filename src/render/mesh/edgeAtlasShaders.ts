import type { Fold } from '../../document/types';
import type { PassProgram } from '../../shader/shaderPass';
import type { Position, Rect } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
import { ROW_GROWTH_COUNT, type AtlasLayout } from './edgeAtlas';
import type { FoldProfile } from './foldProfile';
import { getFoldUniform, SPLINE_SHADER } from './foldShader';
import type { SolvedMesh } from './solveMesh';

// Edge coordinates are `EdgeSample.parameter` and the signed distance from the
// edge. The vectors of a fold are those of `getFoldUniform`.

const WRITER_SHADER = `
uniform float2x2 planePixelAxes;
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

/** Each defines `getEdgeOffsets`: the edge coordinates of a position, with the parameter counted from `start`. */
const EDGE_OFFSET_SHADERS: Record<Fold['shape'], string> = {
  curve: `${SPLINE_SHADER}
uniform float4 fold[6];

float2 getEdgeOffsets(float2 plane, float start) {
  float4 line = fold[2];
  float x = dot(plane, line.xy);
  float2 spline = evaluateSpline(x, line.zw, fold[3].z, fold[4], fold[5]);
  float height = dot(plane, float2(-line.y, line.x)) - spline.x;
  return float2(x - start, height * inversesqrt(1 + spline.y * spline.y));
}
`,
  ring: `
uniform float4 fold[4];

float2 getEdgeOffsets(float2 plane, float start) {
  float3 ring = fold[2].xyz;
  float2 offset = plane - ring.xy;
  // atan is undefined at the centre.
  float angle = offset == float2(0) ? 0 : atan(offset.y, offset.x);
  return float2(mod(angle - start, ${2 * Math.PI}), ring.z - length(offset));
}
`,
};

const READER_SHADER = `
uniform float2 bandColumns;  // start, density
uniform float3 bandRows;  // row of the edge, greatest offset from it, rowScale

// The inverse of the writer's getRowDistance.
float getRowOffset(float distance, float rowScale) {
  float ratio = abs(distance) / rowScale;
  return sign(distance) * ${ROW_GROWTH_COUNT} * log(ratio + sqrt(1 + ratio * ratio));
}

float4 getMeshColor(float2 plane, float2x2 pixelAxes) {
  float2 columns = bandColumns;
  float3 rows = bandRows;
  float2 offsets = getEdgeOffsets(plane, columns.x);
  float rowOffset = clamp(getRowOffset(offsets.y, rows.z), -rows.y, rows.y);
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

/** `pixelAxes` are the two edges of a pixel in plane units, by which the edges are antialiased. */
export function createAtlasWriter(
  mesh: SolvedMesh,
  { columns, sideRowCount, rowScale }: AtlasLayout,
  pixelAxes: Position[],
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
  return getMeshColor(plane, planePixelAxes);
}
`,
    uniforms: {
      ...mesh.uniforms,
      detailScale: 1,
      planePixelAxes: pixelAxes,
      atlasRows: [sideRowCount, rowScale],
      atlasColumns: columns.flatMap(({ start, density }) => [start, density]),
    },
  };
}

/** Returns a program that defines `getMeshColor`, as the mesh's does, from `rect` in the band of one fold. */
export function createAtlasReader(
  profile: FoldProfile,
  foldIndex: number,
  { columns, rowScale }: AtlasLayout,
  rect: Rect,
): PassProgram {
  'worklet';
  const { start, density } = getItem(columns, foldIndex);
  return {
    source: EDGE_OFFSET_SHADERS[profile.edge.shape] + READER_SHADER,
    uniforms: {
      fold: getFoldUniform(profile),
      bandColumns: [start, density],
      bandRows: [rect.y + rect.height / 2, (rect.height - 1) / 2, rowScale],
    },
  };
}
