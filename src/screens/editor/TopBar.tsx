import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { IconButton } from '../../components/IconButton';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { SPACING } from '../../theme/tokens';
import { DesignTitle } from './DesignTitle';
import { useEditor, useEditorState } from './editorContext';
import { ExportButton } from './ExportButton';
import { PlaybackButton } from './motion/PlaybackButton';

/** Below this width at normal text size, Export drops its label to leave room for the name. */
const COMPACT_WIDTH = 360;
const MIN_WIDTH_WITH_NAME = 300;

/** The bar's row, led by Back. */
export function TopBarFrame({ children }: { children?: ReactNode }) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.bar, isShortWindow && styles.shortBar]}>
      <BackButton color="onStage" />
      {children}
    </View>
  );
}

export function TopBar({ width }: { width: number }) {
  const { fontScale } = useWindowDimensions();
  const { undo, redo } = useEditor();
  const canUndo = useEditorState(state => state.undoStack.length > 0);
  const canRedo = useEditorState(state => state.redoStack.length > 0);

  return (
    <TopBarFrame>
      <DesignTitle isHidden={width < MIN_WIDTH_WITH_NAME} />
      <View style={styles.actions}>
        <IconButton
          icon="arrow-undo"
          label="Undo"
          color="onStage"
          disabled={!canUndo}
          isRepeatable
          onPress={undo}
        />
        <IconButton
          icon="arrow-redo"
          label="Redo"
          color="onStage"
          disabled={!canRedo}
          isRepeatable
          onPress={redo}
        />
        <PlaybackButton />
      </View>
      <ExportButton isCompact={width < COMPACT_WIDTH * fontScale} />
    </TopBarFrame>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingRight: SPACING.md,
  },
  shortBar: { paddingTop: SPACING.xs, paddingBottom: 0 },
  actions: {
    flexDirection: 'row',
    marginLeft: 'auto',
    marginRight: SPACING.xs,
  },
});
