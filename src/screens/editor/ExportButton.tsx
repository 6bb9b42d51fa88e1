import { useState } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import type { ExportSession } from '../../export/exportSession';
import { createThemedStyles } from '../../theme/theme';
import { ExportSheet } from '../export/ExportSheet';
import { useExportSession } from '../export/useExportSession';
import { useEditor, useEditorState } from './editorContext';
import { enableMotion } from './motion/togglePlayback';
import { usePausedPlayback } from './usePausedPlayback';

interface EditorExportSheetProps {
  session: ExportSession;
  loopPhase: number;
  onClose: () => void;
}

function EditorExportSheet({
  session,
  loopPhase,
  onClose,
}: EditorExportSheetProps) {
  const editor = useEditor();
  const project = useEditorState(state => state.project);
  return (
    <ExportSheet
      session={session}
      project={project}
      timeSec={loopPhase * project.motion.durationSec}
      onEnableMotion={() => enableMotion(editor)}
      onClose={onClose}
    />
  );
}

export function ExportButton({ isCompact }: { isCompact: boolean }) {
  const styles = useStyles();
  const { loopPhase, store } = useEditor();
  const session = useExportSession();
  // The playhead when the sheet opened; null while it is closed.
  const [exportPhase, setExportPhase] = useState<number | null>(null);
  usePausedPlayback(exportPhase !== null);

  function openSheet() {
    session.discardStaleResult(store.getState().project);
    setExportPhase(loopPhase.get());
  }

  const buttonProps = {
    label: 'Export',
    icon: 'share-outline',
    onPress: openSheet,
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
          session={session}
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
