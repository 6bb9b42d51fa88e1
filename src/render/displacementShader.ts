import type { Displacement } from '../composition/animate/displacement';
import type { InputWarp, PassProgram } from '../shader/shaderPass';
import type { AffineTransform } from '../utils/affineTransform';
import type { Position } from '../utils/geometry';
import { getVector } from '../utils/vector';
import { createOffsetProgram } from './offsetShader';

/** In the field's units. A pixel of a zoomed view is too small a step for 32-bit differences. */
const DERIVATIVE_STEP = 0.001;

const RESTING_SOURCE = `
void moveToRest(inout float2 position, inout float2x2 edges) {}
`;

const EDGES_STATEMENT = `
  float2x2 slopes = ${1 / DERIVATIVE_STEP} * float2x2(
    getOffset(fieldPosition + float2(${DERIVATIVE_STEP}, 0)) - offset,
    getOffset(fieldPosition + float2(0, ${DERIVATIVE_STEP})) - offset);
  edges -= toArtwork * slopes * toField * edges;`;

/** Returns the map from artwork units to those of the motion's field. */
function getFieldTransform(
  { field: { focus, unit } }: Displacement,
  { xAxis, yAxis, origin }: AffineTransform,
): AffineTransform {
  'worklet';
  const toFieldUnits = ({ x, y }: Position) => ({ x: x / unit, y: y / unit });
  return {
    xAxis: toFieldUnits(xAxis),
    yAxis: toFieldUnits(yAxis),
    origin: toFieldUnits(getVector(focus, origin)),
  };
}

export function createDisplacementWarp(
  displacement: Displacement,
  artworkToPlane: AffineTransform,
): InputWarp {
  'worklet';
  const { source, uniforms } = createOffsetProgram(displacement);
  return {
    source: `${source}
uniform shader image;

half4 main(float2 fieldPosition) {
  return image.eval(fieldPosition - getOffset(fieldPosition));
}
`,
    uniforms,
    transform: getFieldTransform(displacement, artworkToPlane),
  };
}

/**
 * Returns a program that defines `moveToRest`, which replaces a position in artwork
 * units by its resting position and, if `isMovingEdges`, the edges of its texel by theirs.
 */
export function createDisplacementProgram(
  displacement: Displacement | undefined,
  artworkToPlane: AffineTransform,
  isMovingEdges: boolean,
): PassProgram {
  'worklet';
  if (!displacement) {
    return { source: RESTING_SOURCE, uniforms: {} };
  }
  const { xAxis, yAxis, origin } = getFieldTransform(
    displacement,
    artworkToPlane,
  );
  const { source, uniforms } = createOffsetProgram(displacement);
  return {
    source: `${source}
uniform float2x2 artworkToField;
uniform float2 fieldOrigin;

void moveToRest(inout float2 position, inout float2x2 edges) {
  float2x2 toField = artworkToField;
  float2x2 toArtwork = inverse(toField);
  float2 fieldPosition = toField * position + fieldOrigin;
  float2 offset = getOffset(fieldPosition);
  ${isMovingEdges ? EDGES_STATEMENT : ''}
  position -= toArtwork * offset;
}
`,
    uniforms: {
      ...uniforms,
      artworkToField: [xAxis, yAxis],
      fieldOrigin: origin,
    },
  };
}
