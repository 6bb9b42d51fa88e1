import type { Color } from '../color/types';
import type { LayerArea } from '../effects/layerArea';
import type { EffectType } from '../effects/registry';
import type { MotionStyle } from '../motion/registry';
import type { Position } from '../utils/geometry';
import type { AspectRatio } from './aspectRatio';

export interface Swatch extends Color {
  /** Shuffle, Variation and Remix keep this swatch and its points' colours. */
  locked?: boolean;
}

export interface MeshPoint {
  id: string;
  /** Fraction of the composition's width, from the left. */
  x: number;
  /** Fraction of the composition's height, from the top. */
  y: number;
  color: Color;
  influence: number;
  /** Index into `Project.palette`. Absent means the nearest swatch in OKLab. */
  swatchIndex?: number;
  /** Coloured individually: editing or removing its swatch leaves its colour. */
  custom?: boolean;
  /** Motion leaves this point at its resting position. */
  pinned?: boolean;
}

/** The amounts are each 0–1. */
export interface FoldSettings {
  /** 1 gives an edge one pixel wide. */
  sharpness: number;
  /** Widens the edge toward the ends of a curve, or round one side of a ring. */
  fade: number;
  shadow: number;
  light: number;
  /** Swaps the sides that take the shadow and the light. */
  flipped: boolean;
  /** Motion leaves this fold at its resting position. */
  pinned: boolean;
}

export interface CurveFold extends FoldSettings {
  id: string;
  shape: 'curve';
  /** In the points' coordinates. The edge passes through them and continues past both ends. */
  handles: Position[];
}

export interface RingFold extends FoldSettings {
  id: string;
  shape: 'ring';
  /** In the points' coordinates; it may lie outside 0–1. */
  center: Position;
  /** Fraction of the composition's short edge. */
  radius: number;
}

/** An edge that colours do not cross. */
export type Fold = CurveFold | RingFold;

export type FrameFit = 'stretch' | 'cover' | 'contain';

/** Maps the composition to a canvas or an export of any shape. */
export interface Frame {
  fit: FrameFit;
  /** The composition's width over its height. Absent means that of `aspectRatio`. */
  aspect?: number;
  offsetX: number;
  offsetY: number;
  scale: number;
  /** Clockwise, in degrees. */
  rotation: number;
  mirrored: boolean;
}

export interface EffectLayer {
  id: string;
  type: EffectType;
  visible: boolean;
  order: number;
  opacity: number;
  /** An absent parameter takes the default from the effect's definition. */
  params: Record<string, number>;
  /** Absent means the whole canvas. */
  area?: LayerArea;
  /** The effect moves with the design's intensity and loop duration. */
  animated?: boolean;
}

export interface Motion {
  enabled: boolean;
  intensity: number;
  durationSec: number;
  style: MotionStyle;
  seed: number;
  /** How far the palette's colours travel through the composition, 0–1. */
  colorShift: number;
}

/** The fields of a project that determine its pixels. */
export interface Design {
  aspectRatio: AspectRatio;
  backgroundColor: Color;
  points: MeshPoint[];
  palette: Swatch[];
  folds: Fold[];
  frame: Frame;
  /** Sorted by ascending `order`; index 0 is applied first. */
  effects: EffectLayer[];
  motion: Motion;
  /** How far the plane is bent before blending, 0–1. */
  flow: number;
  flowSeed: number;
  /** 0 gives distinct colour regions and 1 the widest blends. */
  softness: number;
}

export interface Project extends Design {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  meshCols: number;
  meshRows: number;
  thumbnailPath: string | null;
  sourcePresetId: string | null;
  schemaVersion: number;
}

/** A pure change to a project. It returns its input when nothing changes. */
export type ProjectEdit = (project: Project) => Project;
