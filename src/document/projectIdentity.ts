import { createId } from '../utils/id';
import type { Project } from './types';

type ProjectIdentity = Pick<
  Project,
  'id' | 'createdAt' | 'updatedAt' | 'thumbnailPath'
>;

/** Returns the fields that make a copy of a project a new project. */
export function createProjectIdentity(): ProjectIdentity {
  const now = new Date().toISOString();
  return {
    id: createId(),
    createdAt: now,
    updatedAt: now,
    thumbnailPath: null,
  };
}
