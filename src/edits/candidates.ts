import type { Project } from '../document/types';
import type { RandomSource } from '../utils/random';
import { selectLayouts } from './layouts/selectLayouts';
import { createRemix } from './remix';
import { shufflePalette } from './shuffle';
import { createVariation } from './variation';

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

/** Returns `candidateCount` different designs, or fewer when locks or a small mesh allow no more. */
export function createCandidates(
  project: Project,
  kind: CandidateKind,
  random: RandomSource,
  candidateCount = 9,
): Project[] {
  if (kind === 'layout') {
    return selectLayouts(project, candidateCount, random);
  }
  const candidates: Project[] = [];
  const seenMeshes = new Set([serializeMesh(project)]);
  for (
    let attempt = 0;
    attempt < MAX_ATTEMPT_COUNT && candidates.length < candidateCount;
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
