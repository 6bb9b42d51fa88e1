import type { ProjectRepository } from '../../src/services/projectRepository';

// SCAFFOLD(gallery)
export function createBrowserProjectRepository(): ProjectRepository {
  return {} as ProjectRepository;
}
