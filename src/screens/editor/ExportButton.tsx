import { useState } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { updateMotion } from '../../edits/motion';
import { finishActiveInput } from '../../hooks/activeInput';
import { createThemedStyles } from '../../theme/theme';
import { ExportSheet } from '../export/ExportSheet';
import { useEditor, useEditorState } from './editorContext';
import { usePausedPlayback } from './usePausedPlayback';

interface EditorExportSheetProps {
  loopPhase: number;
  onClose: () => void;
}

function EditorExportSheet({ loopPhase, onClose }: EditorExportSheetProps) {
  const { applyEdit } = useEditor();
  const project = useEditorState(state => state.project);
  return (
    <ExportSheet
      project={project}
      timeSec={loopPhase * project.motion.durationSec}
      onEnableMotion={() =>
        applyEdit('Motion on', updateMotion({ enabled: true }))
      }
      onClose={onClose}
    />
  );
}

export function ExportButton({ isCompact }: { isCompact: boolean }) {
  const styles = useStyles();
  const { loopPhase } = useEditor();
  // The playhead when the sheet opened; null while it is closed.
  const [exportPhase, setExportPhase] = useState<number | null>(null);
  usePausedPlayback(exportPhase !== null);

  const buttonProps = {
    label: 'Export',
    icon: 'share-outline',
    onPress: () => {
      finishActiveInput();
      setExportPhase(loopPhase.get());
    },
  } as const;

  return (
    <>
      {isCompact ? (
        <IconButton {...buttonProps} color="onAccent" style={styles.compact} />
      ) : (
        <Button {...buttonProps} variant="primary" />
      )}
      {exportPhase !== null && (
        <EditorExportSheet
          loopPhase={exportPhase}
          onClose={() => setExportPhase(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  compact: { backgroundColor: colors.accent },
}));
