import { memo } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFloatingBarMetrics } from '../../components/FloatingBar';
import type { Project } from '../../document/types';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useRendererWarmUp } from '../../hooks/useRendererWarmUp';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { EditorContext, useCreateEditor } from './editorContext';
import { useEditorLayout } from './editorLayout';
import { SaveGuard } from './saving/SaveGuard';
import { Stage } from './stage/Stage';
import { ToolDock } from './ToolDock';
import { TopBar } from './TopBar';

interface WorkspaceProps {
  initialProject: Project;
  isInitiallySaved: boolean;
}

/** Both layouts share one tree, so rotating the device keeps every component's state. */
export const Workspace = memo(function Workspace({
  initialProject,
  isInitiallySaved,
}: WorkspaceProps) {
  const styles = useStyles();
  const editor = useCreateEditor(initialProject);
  useRendererWarmUp(initialProject);
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const layout = useEditorLayout();
  const hasInspector = layout.kind === 'inspector';
  const toolBarHeight = useFloatingBarMetrics().height;
  const minBottomInset = useIsShortWindow() ? 6 : SPACING.md;
  const bottomInset = Math.max(insets.bottom, minBottomInset);
  const stageWidth =
    windowSize.width -
    insets.left -
    insets.right -
    (hasInspector ? layout.panelWidth : 0);
  // The keyboard may cover what lies below the panel, which leaves the canvas more room.
  const heightBelowPanel = hasInspector
    ? insets.bottom
    : toolBarHeight + bottomInset;

  return (
    <EditorContext value={editor}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-heightBelowPanel}
        style={[styles.workspace, hasInspector && styles.sideBySide]}
      >
        <View
          style={[
            styles.stageColumn,
            { paddingTop: insets.top, paddingLeft: insets.left },
            hasInspector && { paddingBottom: insets.bottom },
          ]}
        >
          <TopBar width={stageWidth} />
          <SaveGuard isInitiallySaved={isInitiallySaved} />
          <Stage />
        </View>
        <ToolDock layout={layout} bottomInset={bottomInset} />
      </KeyboardAvoidingView>
    </EditorContext>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  workspace: { flex: 1, backgroundColor: colors.stage },
  sideBySide: { flexDirection: 'row' },
  stageColumn: { flex: 1 },
}));
