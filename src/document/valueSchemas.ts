import * as v from 'valibot';
import type { NumberRange } from '../utils/math';
import { ANGLE_RANGE, PLANE_COORDINATE_RANGE, UNIT_RANGE } from './limits';

export const createNumberSchema = ({ min, max }: NumberRange) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const createIntegerSchema = (range: NumberRange) =>
  v.pipe(createNumberSchema(range), v.integer());

export const unitSchema = createNumberSchema(UNIT_RANGE);
export const angleSchema = createNumberSchema(ANGLE_RANGE);

export const planePositionSchema = v.object({
  x: createNumberSchema(PLANE_COORDINATE_RANGE),
  y: createNumberSchema(PLANE_COORDINATE_RANGE),
});
