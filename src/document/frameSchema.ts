import * as v from 'valibot';
import {
  FRAME_ASPECT_RANGE,
  FRAME_OFFSET_RANGE,
  FRAME_SCALE_RANGE,
} from './limits';
import type { Frame } from './types';
import { angleSchema, createNumberSchema } from './valueSchemas';

export const frameSchema = v.object({
  fit: v.optional(v.picklist(['stretch', 'cover', 'contain']), 'stretch'),
  aspect: v.optional(createNumberSchema(FRAME_ASPECT_RANGE)),
  offsetX: v.optional(createNumberSchema(FRAME_OFFSET_RANGE), 0),
  offsetY: v.optional(createNumberSchema(FRAME_OFFSET_RANGE), 0),
  scale: v.optional(createNumberSchema(FRAME_SCALE_RANGE), 1),
  rotation: v.optional(angleSchema, 0),
  mirrored: v.optional(v.boolean(), false),
});

export const DEFAULT_FRAME: Frame = v.parse(frameSchema, {});
