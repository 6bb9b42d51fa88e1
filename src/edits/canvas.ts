import { areColorsEqual } from '../color/equality';
import type { Color } from '../color/types';
import { changeAspectRatio } from '../composition/framing';
import type { AspectRatio } from '../document/aspectRatio';
import type { Project } from '../document/types';

export function setAspectRatio(
  project: Project,
  aspectRatio: AspectRatio,
): Project {
  return changeAspectRatio(project, aspectRatio);
}

export function setBackgroundColor(
  project: Project,
  backgroundColor: Color,
): Project {
  return areColorsEqual(backgroundColor, project.backgroundColor)
    ? project
    : { ...project, backgroundColor };
}
