import type { AspectRatio } from '../document/aspectRatio';
import type { Project } from '../document/types';

/** What the Gallery shows of a project, available without parsing its JSON. */
export interface ProjectSummary {
  id: string;
  name: string;
  updatedAt: string;
  aspectRatio: AspectRatio;
  /** Null when motion is off. */
  loopDurationSec: number | null;
  /** Null until a thumbnail of the latest save has been rendered. */
  thumbnailPath: string | null;
}

/** Operations complete in call order, and reject when the database fails. */
export interface ProjectRepository {
  get(id: string): Promise<Project | null>;
  /** Stores `project` with the `updatedAt` that it carries. */
  put(project: Project): Promise<void>;
  /** Newest first. */
  list(): Promise<ProjectSummary[]>;
  delete(id: string): Promise<void>;
}
