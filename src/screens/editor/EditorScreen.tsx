import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { LiveCanvas } from '../../components/liveCanvas/LiveCanvas';
import { createBlankProject } from '../../document/blankProject';
import type { RootScreenProps } from '../../navigation/routes';
import { EditorContext, useCreateEditor } from './editorContext';
import { MeshPanel } from './mesh/MeshPanel';

const SIZE = { width: 390, height: 480 };

// SCAFFOLD(editor)
export function EditorScreen({ route }: RootScreenProps<'Editor'>) {
  const editor = useCreateEditor(
    'newProject' in route.params
      ? route.params.newProject
      : createBlankProject(),
  );
  const artworkRect = useDerivedValue(() => ({
    x: 20,
    y: 20,
    width: 350,
    height: 440,
  }));
  return (
    <EditorContext value={editor}>
      <View style={SIZE}>
        <LiveCanvas
          design={editor.liveProject}
          loopPhase={editor.loopPhase}
          artworkRect={artworkRect}
          viewSize={SIZE}
          cornerRadius={12}
        />
      </View>
      <MeshPanel />
    </EditorContext>
  );
}
