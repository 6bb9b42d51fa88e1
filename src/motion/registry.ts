import { drift } from './drift';
import { pulse } from './pulse';
import { swirl } from './swirl';

export const MOTION_DEFINITIONS = { drift, swirl, pulse };

export type MotionStyle = keyof typeof MOTION_DEFINITIONS;

export const MOTION_STYLES = Object.keys(MOTION_DEFINITIONS) as MotionStyle[];
