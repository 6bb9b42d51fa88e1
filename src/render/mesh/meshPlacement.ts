import type { Displacement } from '../../composition/animate/displacement';
import type { Framing } from '../../composition/framing';
import { getPlaneTransform } from '../../composition/planeUnits';
import { getHalfExtent } from '../../shader/artworkUnits';
import type { PassProgram } from '../../shader/shaderPass';
import type { AffineTransform } from '../../utils/affineTransform';
import type { Position, Size } from '../../utils/geometry';
import { createDisplacementProgram } from '../displacementShader';

/** Where the plane of the mesh lies on the artwork. */
export interface MeshPlacement {
  artworkToPlane: AffineTransform;
  halfExtent: Position;
  displacement?: Displacement;
}

/** Returns the map from plane units to artwork units. */
export function getArtworkTransform(
  framing: Framing,
  size: Size,
): AffineTransform {
  'worklet';
  const { x, y } = getHalfExtent(size);
  const { xAxis, yAxis, origin } = getPlaneTransform(framing, {
    width: 2 * x,
    height: 2 * y,
  });
  return { xAxis, yAxis, origin: { x: origin.x - x, y: origin.y - y } };
}

/** Returns the program of a pass, from one that defines `getMeshColor`. */
export function placeMeshProgram(
  { source, uniforms }: PassProgram,
  { artworkToPlane, displacement }: MeshPlacement,
): PassProgram {
  'worklet';
  const { xAxis, yAxis, origin } = artworkToPlane;
  const motion = createDisplacementProgram(displacement, artworkToPlane, true);
  return {
    source: `${source}${motion.source}
uniform float2x2 artworkToPlane;
uniform float2 planeOrigin;

float4 getColor(float2 position, float4 inputColor) {
  moveToRest(position, footprint);
  float2x2 toPlane = artworkToPlane;
  return getMeshColor(toPlane * position + planeOrigin, toPlane * footprint);
}
`,
    uniforms: {
      ...uniforms,
      ...motion.uniforms,
      artworkToPlane: [xAxis.x, xAxis.y, yAxis.x, yAxis.y],
      planeOrigin: origin,
    },
  };
}
