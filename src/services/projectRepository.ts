import type { Project } from '../document/types';
import { ClassifiedError } from '../utils/errors';

/** What the Gallery shows of a project, available without parsing its JSON. */
export interface ProjectSummary {
  id: string;
  name: string;
  updatedAt: string;
  /** Null when motion is off. */
  loopDurationSec: number | null;
  /** Increases with each `put`. */
  revision: number;
  /** The last thumbnail rendered, which may show an earlier revision. */
  thumbnailPath: string | null;
}

/** Raised by `get` when the stored JSON is not a valid project. */
export class UnreadableProjectError extends ClassifiedError {
  constructor(message: string, detail = 'Its saved data is damaged.') {
    super(message, detail);
  }
}

/** Operations complete in call order, and reject when the database fails. */
export interface ProjectRepository {
  get(id: string): Promise<Project | null>;
  /**
   * Stores `project` with the `updatedAt` that it carries. Its `thumbnailPath`
   * is ignored, since only `setThumbnail` changes that.
   */
  put(project: Project): Promise<void>;
  /** Newest first. */
  list(): Promise<ProjectSummary[]>;
  delete(id: string): Promise<void>;
  /** Returns false, changing nothing, unless the project is still at `revision`. */
  setThumbnail(id: string, revision: number, path: string): Promise<boolean>;
}
