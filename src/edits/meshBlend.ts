import type { Project } from '../document/types';

/** The flow that a reroll gives a mesh with none, since a seed alone would change nothing. */
const REROLL_FLOW = 0.35;

export function setBlendSetting(
  project: Project,
  setting: 'flow' | 'softness',
  value: number,
): Project {
  return value === project[setting]
    ? project
    : { ...project, [setting]: value };
}

export function rerollFlow(project: Project, flowSeed: number): Project {
  const flow = project.flow === 0 ? REROLL_FLOW : project.flow;
  return { ...project, flow, flowSeed };
}
