import type { Displacement } from '../composition/animate/displacement';
import { getAmplitude } from '../composition/animate/loop';
import { getHalfExtent } from '../shader/artworkUnits';
import {
  COPY_PASS,
  type PassDetail,
  type ShaderPass,
} from '../shader/shaderPass';
import { invertTransform } from '../utils/affineTransform';
import {
  createDisplacementProgram,
  createDisplacementWarp,
} from './displacementShader';
import { getArtworkTransform } from './mesh/meshPlacement';
import { OVERSCAN } from './passShader';
import { getAxisDensity, X_AXIS } from './texelGrid';
import type { FrameRequest } from './types';

/** Continues its input past the overscan. */
const EXTENSION_PASS = {
  source: `
float4 getColor(float2 position, float4 inputColor) {
  return sampleInput(compressOverscan(position));
}
`,
  uniforms: {},
  sampleRadius: OVERSCAN,
  sampleCount: 1,
  axis: X_AXIS,
};

function buildDisplaceSource(isInputExtended: boolean): string {
  'worklet';
  return `
float4 getColor(float2 position, float4 inputColor) {
  moveToRest(position, footprint);
  return sampleInput(${isInputExtended ? 'position' : 'compressOverscan(position)'});
}
`;
}

/** Returns the longest displacement, in artwork units. */
export function getMaxOffset({ design, size }: FrameRequest): number {
  'worklet';
  const { x, y } = getHalfExtent(size);
  return getAmplitude(design.motion) * 2 * Math.max(x, y);
}

/** Returns a pass that moves its input, and can share a shader with it. */
export function createDisplacementPass(
  displacement: Displacement,
  request: FrameRequest,
  { density, maxAxisDensity, axis }: ShaderPass,
): ShaderPass {
  'worklet';
  // Moving the footprint triples the displacement's cost, so only a still does.
  const { source, uniforms } = createDisplacementProgram(
    displacement,
    invertTransform(getArtworkTransform(request.design, request.size)),
    !request.isPlayback,
  );
  return {
    source: source + buildDisplaceSource(axis !== undefined),
    uniforms,
    sampleRadius: getMaxOffset(request),
    sampleCount: 1,
    density,
    maxAxisDensity,
  };
}

/** Returns passes that store their input at rest, and move the stored picture. */
export function createWarpPasses(
  displacement: Displacement,
  request: FrameRequest,
  { density, maxAxisDensity, axis }: ShaderPass,
): ShaderPass[] {
  'worklet';
  const warpPass = {
    ...COPY_PASS,
    inputWarp: createDisplacementWarp(
      displacement,
      invertTransform(getArtworkTransform(request.design, request.size)),
    ),
    sampleRadius: getMaxOffset(request),
  };
  const passes = axis ? [warpPass] : [EXTENSION_PASS, warpPass];
  return passes.map(pass => ({ ...pass, density, maxAxisDensity }));
}

/**
 * Returns `detail` over a small pass that is moved from the stored `restingPass`.
 * Both have twice the density, so that together they blur an edge no further.
 */
export function addStoredSmallPass(
  detail: PassDetail,
  restingPass: ShaderPass,
  displacement: Displacement,
  request: FrameRequest,
): PassDetail {
  'worklet';
  const { x, y } = getAxisDensity(restingPass);
  const storedPass = {
    ...restingPass,
    detail: undefined,
    density: 2 * restingPass.density,
    maxAxisDensity: { x: 2 * x, y: 2 * y },
  };
  return {
    ...detail,
    smallPasses: [
      storedPass,
      ...createWarpPasses(displacement, request, storedPass),
    ],
    createPlan: target =>
      detail.createPlan({ ...target, texelSize: 2 * target.texelSize }),
  };
}
