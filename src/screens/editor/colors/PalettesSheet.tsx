import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Color, NamedPalette } from '../../../color/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PaletteBar } from '../../../components/PaletteBar';
import { Sheet } from '../../../components/Sheet';
import { ASPECT_RATIO_VALUES } from '../../../document/aspectRatio';
import { getDisplayName } from '../../../document/projectName';
import type { Project } from '../../../document/types';
import { recolorDesign } from '../../../edits/recolor/recolorDesign';
import { SPACING } from '../../../theme/tokens';
import { clamp } from '../../../utils/math';
import { KeepPaletteButton } from '../../palettes/KeepPaletteButton';
import { PaletteList } from '../../palettes/PaletteList';
import { useEditor, useEditorState } from '../editorContext';
import { DesignTile } from './DesignTile';

const PANEL_WIDTH = 600;
const PREVIEW_WIDTH = 96;
/** A design outside this range is cropped, so that rows keep a usable height. */
const PREVIEW_ASPECT_RANGE = { min: 1, max: 16 / 9 };

interface RecoloredPreviewProps {
  project: Project;
  colors: Color[];
}

const RecoloredPreview = memo(function RecoloredPreview({
  project,
  colors,
}: RecoloredPreviewProps) {
  // The sheet opens first, and the recolourings follow in an interruptible render.
  const isSheetOpen = useDeferredValue(true, false);
  const { min, max } = PREVIEW_ASPECT_RANGE;
  const style = {
    aspectRatio: clamp(ASPECT_RATIO_VALUES[project.aspectRatio], min, max),
  };
  return isSheetOpen ? (
    <DesignTile
      design={recolorDesign(project, colors)}
      width={PREVIEW_WIDTH}
      style={style}
    />
  ) : (
    <View style={style} />
  );
});

interface PalettesSheetProps {
  onPaste: () => void;
  onCopy: () => void;
  onClose: () => void;
}

/** The design's palette, above the design in every saved and bundled one. */
export function PalettesSheet({
  onPaste,
  onCopy,
  onClose,
}: PalettesSheetProps) {
  const { applyEdit } = useEditor();
  const project = useEditorState(state => state.project);

  const applyPalette = ({ colors }: NamedPalette) => {
    applyEdit('Apply palette', current => recolorDesign(current, colors));
    onClose();
  };

  return (
    <Sheet title="Palettes" panelWidth={PANEL_WIDTH} onClose={onClose}>
      <View style={styles.current}>
        <PaletteBar colors={project.palette} />
        <View style={styles.actions}>
          <Button
            icon="clipboard-outline"
            label="Paste"
            onPress={onPaste}
            style={styles.action}
          />
          <Button
            icon="copy-outline"
            label="Copy"
            onPress={onCopy}
            style={styles.action}
          />
          <KeepPaletteButton
            colors={project.palette}
            suggestedName={getDisplayName(project.name)}
            style={styles.action}
          />
        </View>
        {project.palette.some(swatch => swatch.locked) && (
          <AppText variant="caption" color="textMuted">
            Locked swatches stay with any palette.
          </AppText>
        )}
      </View>
      <PaletteList
        selectedColors={project.palette}
        renderPreview={colors => (
          <RecoloredPreview project={project} colors={colors} />
        )}
        onSelect={applyPalette}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  current: { gap: SPACING.sm, marginBottom: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
