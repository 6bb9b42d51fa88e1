import { DEFAULT_FRAME } from '../document/frameSchema';
import type { Frame, Project } from '../document/types';
import { isSameData } from '../utils/isSameData';

export const RIGHT_ANGLE = 90;

/** Returns the equivalent of `degrees` that is above −180 and at most 180. */
export function normalizeRotation(degrees: number): number {
  'worklet';
  return degrees - 360 * Math.ceil((degrees - 180) / 360);
}

export function updateFrame(
  project: Project,
  changes: Partial<Frame>,
): Project {
  'worklet';
  const frame = { ...project.frame, ...changes };
  return isSameData(frame, project.frame) ? project : { ...project, frame };
}

/** Reflects the composition about the canvas's vertical centre line. */
export function mirrorFrame(project: Project): Project {
  const { mirrored, offsetX, rotation } = project.frame;
  // Subtracting from 0 avoids −0, which JSON does not preserve.
  return updateFrame(project, {
    mirrored: !mirrored,
    offsetX: 0 - offsetX,
    rotation: normalizeRotation(0 - rotation),
  });
}

/** Rotates the composition clockwise about its centre, to the next right angle. */
export function rotateFrame(project: Project): Project {
  const turnCount = Math.floor(project.frame.rotation / RIGHT_ANGLE) + 1;
  return updateFrame(project, {
    rotation: normalizeRotation(turnCount * RIGHT_ANGLE),
  });
}

/** Keeps `frame.fit` and `frame.aspect`. */
export function resetFrame(project: Project): Project {
  return updateFrame(project, { ...DEFAULT_FRAME, fit: project.frame.fit });
}
