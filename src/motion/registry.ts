// SCAFFOLD(motion): one file per style.
export const MOTION_STYLES = ['drift', 'swirl', 'pulse'] as const;

export type MotionStyle = (typeof MOTION_STYLES)[number];
