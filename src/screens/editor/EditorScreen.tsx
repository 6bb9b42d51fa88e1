import { useQuery } from '@tanstack/react-query';
import { StatusBar } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../providers/servicesContext';
import { Workspace } from './Workspace';

function StoredProjectEditor({ projectId }: { projectId: string }) {
  const { projects } = useServices();
  const { data: project } = useQuery({
    queryKey: ['editorProject', projectId],
    queryFn: () => projects.get(projectId),
    gcTime: 0,
  });
  // SCAFFOLD(editor)
  return project && <Workspace initialProject={project} />;
}

export function EditorScreen({ route: { params } }: RootScreenProps<'Editor'>) {
  return (
    <>
      <StatusBar barStyle="light-content" />
      {'newProject' in params ? (
        <Workspace
          key={params.newProject.id}
          initialProject={params.newProject}
        />
      ) : (
        <StoredProjectEditor
          key={params.projectId}
          projectId={params.projectId}
        />
      )}
    </>
  );
}
