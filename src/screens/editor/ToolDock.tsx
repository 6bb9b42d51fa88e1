import { useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  FloatingBar,
  type FloatingBarItem,
} from '../../components/FloatingBar';
import {
  CompactFontScaleContext,
  getCompactFontScale,
} from '../../theme/compactFontScale';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { CanvasPanel } from './canvas/CanvasPanel';
import { ColorsPanel } from './colors/ColorsPanel';
import { useEditor, useEditorState } from './editorContext';
import type { EditorLayout } from './editorLayout';
import type { EditorTool } from './editorStore';
import { EffectsPanel } from './effects/EffectsPanel';
import { MeshPanel } from './mesh/MeshPanel';
import { MotionPanel } from './motion/MotionPanel';

const TOOL_ITEMS: FloatingBarItem<EditorTool>[] = [
  { key: 'mesh', label: 'Mesh', icon: 'grid' },
  { key: 'colors', label: 'Colours', icon: 'color-palette' },
  { key: 'effects', label: 'Effects', icon: 'layers' },
  { key: 'motion', label: 'Motion', icon: 'pulse' },
  { key: 'canvas', label: 'Canvas', icon: 'crop' },
];

const TOOL_PANELS: Record<EditorTool, ComponentType> = {
  mesh: MeshPanel,
  colors: ColorsPanel,
  effects: EffectsPanel,
  motion: MotionPanel,
  canvas: CanvasPanel,
};

interface ToolDockProps {
  layout: EditorLayout;
  /** Space below the tool bar in the stacked layout. */
  bottomInset: number;
}

/** The tool bar and the active tool's panel, below the stage or beside it. */
export function ToolDock({ layout, bottomInset }: ToolDockProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { selectTool } = useEditor();
  const activeTool = useEditorState(state => state.activeTool);
  const [isFolded, setIsFolded] = useState(false);
  const isStacked = layout.kind === 'stacked';
  const Panel = TOOL_PANELS[activeTool];

  const handleSelect = (tool: EditorTool) => {
    setIsFolded(isStacked && tool === activeTool && !isFolded);
    selectTool(tool);
  };

  const dockStyle = isStacked
    ? [
        styles.bottomDock,
        isFolded && styles.foldedDock,
        { paddingBottom: bottomInset },
      ]
    : [
        styles.inspector,
        {
          width: layout.panelWidth + insets.right,
          // The status bar's light text needs the stage's colour behind it.
          marginTop: Math.max(insets.top, 6),
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        },
      ];
  const panelStyle = isStacked
    ? [{ height: layout.panelHeight }, isFolded && styles.foldedPanel]
    : styles.inspectorPanel;

  return (
    <View style={dockStyle}>
      <View role="tabpanel" style={[styles.panel, panelStyle]}>
        <CompactFontScaleContext value={getCompactFontScale(layout.panelWidth)}>
          <Panel />
        </CompactFontScaleContext>
      </View>
      <FloatingBar
        items={TOOL_ITEMS}
        activeKey={activeTool}
        onSelect={handleSelect}
        style={styles.toolBar}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bottomDock: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
  foldedDock: { backgroundColor: colors.stage },
  inspector: {
    flexDirection: 'column-reverse',
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    backgroundColor: colors.panel,
  },
  panel: { overflow: 'hidden' },
  foldedPanel: { display: 'none' },
  inspectorPanel: { flex: 1 },
  toolBar: { marginHorizontal: SPACING.md },
}));
