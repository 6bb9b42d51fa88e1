import { useEffect, useState } from 'react';
import type { Project } from '../../document/types';
import { useServices } from '../../providers/servicesContext';
import {
  loadLatestProject,
  type LoadedProject,
  type ProjectStorage,
} from '../../storage/projectDrafts';
import { toUserFacingError, UserFacingError } from '../../utils/errors';
import { EmptyStage } from './EmptyStage';
import { Workspace } from './Workspace';

const LOAD_ERROR_HEADLINE = "Can't open this design";

type LoadResult = LoadedProject | UserFacingError;

async function tryLoadProject(
  storage: ProjectStorage,
  projectId: string,
): Promise<LoadResult> {
  try {
    return (
      (await loadLatestProject(storage, projectId)) ??
      new UserFacingError(
        LOAD_ERROR_HEADLINE,
        'It is no longer on this device.',
      )
    );
  } catch (error) {
    return toUserFacingError(error, LOAD_ERROR_HEADLINE);
  }
}

interface ProjectLoaderProps {
  projectId: string;
  /** Read on mounting only. Null loads the stored project. */
  newProject: Project | null;
}

export function ProjectLoader({ projectId, newProject }: ProjectLoaderProps) {
  const services = useServices();
  const [result, setResult] = useState<LoadResult | null>(
    newProject && { project: newProject, isSaved: false },
  );

  useEffect(() => {
    if (result === null) {
      void tryLoadProject(services, projectId).then(setResult);
    }
  }, [result, services, projectId]);

  if (result === null || result instanceof UserFacingError) {
    return <EmptyStage error={result} onRetry={() => setResult(null)} />;
  }
  return (
    <Workspace
      initialProject={result.project}
      isInitiallySaved={result.isSaved}
    />
  );
}
