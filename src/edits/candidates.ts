import type { Project } from '../document/types';
import type { RandomSource } from '../utils/random';
import { selectLayouts } from './layouts/selectLayouts';
import { createRemix } from './remix';
import { shufflePalette } from './shuffle';
import { createVariation } from './variation';

export const CANDIDATE_COUNT = 9;
const MAX_ATTEMPT_COUNT = 60;

const GENERATORS = {
  variation: createVariation,
  remix: createRemix,
  palette: shufflePalette,
};

export type CandidateKind = keyof typeof GENERATORS | 'layout';

function serializeMesh({ points }: Project): string {
  return JSON.stringify(points.map(({ x, y, color }) => [x, y, color]));
}

/** Returns nine different designs, or fewer when locks or a small mesh allow no more. */
export function createCandidates(
  project: Project,
  kind: CandidateKind,
  random: RandomSource,
): Project[] {
  if (kind === 'layout') {
    return selectLayouts(project, CANDIDATE_COUNT, random);
  }
  const candidates: Project[] = [];
  const seenMeshes = new Set([serializeMesh(project)]);
  for (
    let attempt = 0;
    attempt < MAX_ATTEMPT_COUNT && candidates.length < CANDIDATE_COUNT;
    attempt++
  ) {
    const candidate = GENERATORS[kind](project, random);
    const mesh = serializeMesh(candidate);
    if (!seenMeshes.has(mesh)) {
      seenMeshes.add(mesh);
      candidates.push(candidate);
    }
  }
  return candidates;
}
