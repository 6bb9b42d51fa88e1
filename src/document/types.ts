import type { Color } from '../color/types';
import type { EffectType } from '../effects/registry';
import type { MotionStyle } from '../motion/registry';
import type { AspectRatio } from './aspectRatio';

export interface Swatch extends Color {
  /** Shuffle, Variation and Remix keep this swatch and its points' colours. */
  locked?: boolean;
}

export interface MeshPoint {
  id: string;
  /** Fraction of the canvas width, from the left. */
  x: number;
  /** Fraction of the canvas height, from the top. */
  y: number;
  color: Color;
  influence: number;
  /** Index into `Project.palette`. Absent means the nearest swatch in OKLab. */
  swatchIndex?: number;
  /** Motion leaves this point at its resting position. */
  pinned?: boolean;
}

export interface EffectLayer {
  id: string;
  type: EffectType;
  visible: boolean;
  order: number;
  opacity: number;
  /** An absent parameter takes the default from the effect's definition. */
  params: Record<string, number>;
}

export interface Motion {
  enabled: boolean;
  intensity: number;
  durationSec: number;
  style: MotionStyle;
  seed: number;
}

/** The fields of a project that determine its pixels. */
export interface Design {
  aspectRatio: AspectRatio;
  backgroundColor: Color;
  points: MeshPoint[];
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
  palette: Swatch[];
  thumbnailPath: string | null;
  sourcePresetId: string | null;
  schemaVersion: number;
}

/** A pure change to a project. It returns its input when nothing changes. */
export type ProjectEdit = (project: Project) => Project;
