import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { IconButton } from '../../components/IconButton';
import { getDisplayName } from '../../document/projectName';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../../theme/tokens';
import { useEditor, useEditorState } from './editorContext';
import { ExportButton } from './ExportButton';
import { PlaybackButton } from './motion/PlaybackButton';

/** Below this width at normal text size, Export drops its label to leave room for the name. */
const COMPACT_WIDTH = 360;
const MIN_WIDTH_WITH_NAME = 300;

/** The bar's row, led by Back. */
export function TopBarFrame({ children }: { children?: ReactNode }) {
  return (
    <View style={styles.bar}>
      <BackButton color="onStage" />
      {children}
    </View>
  );
}

export function TopBar({ width }: { width: number }) {
  const { fontScale } = useWindowDimensions();
  const { undo, redo } = useEditor();
  const name = useEditorState(state => state.project.name);
  const canUndo = useEditorState(state => state.undoStack.length > 0);
  const canRedo = useEditorState(state => state.redoStack.length > 0);

  return (
    <TopBarFrame>
      {width >= MIN_WIDTH_WITH_NAME && (
        <AppText
          role="heading"
          variant="heading"
          color="onStage"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {getDisplayName(name)}
        </AppText>
      )}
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
  // The name may use the blank margins of the buttons beside it.
  name: { flex: 1, marginHorizontal: -SPACING.xs, textAlign: 'left' },
  actions: {
    flexDirection: 'row',
    marginLeft: 'auto',
    marginRight: SPACING.xs,
  },
});
