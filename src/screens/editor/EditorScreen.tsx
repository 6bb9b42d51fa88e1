import { useLayoutEffect } from 'react';
import type { RootScreenProps } from '../routes';
import { ProjectLoader } from './ProjectLoader';

export function EditorScreen({
  navigation,
  route: { params },
}: RootScreenProps<'Editor'>) {
  const isNew = 'newProject' in params;
  const projectId = isNew ? params.newProject.id : params.projectId;

  useLayoutEffect(() => {
    // From iOS 26 a swipe anywhere goes back by default, which would cancel drags.
    navigation.setOptions({ fullScreenGestureEnabled: false });
  }, [navigation]);

  useLayoutEffect(() => {
    if (isNew) {
      // A remount must load the saved project, not write `newProject` over its edits.
      navigation.replaceParams({ projectId });
    }
  }, [navigation, isNew, projectId]);

  return (
    <ProjectLoader
      key={projectId}
      projectId={projectId}
      newProject={isNew ? params.newProject : null}
    />
  );
}
