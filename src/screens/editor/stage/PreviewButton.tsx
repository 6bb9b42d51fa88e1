import { useState } from 'react';
import type { Design } from '../../../document/types';
import { PreviewInPlace } from '../../preview/PreviewInPlace';
import { useEditor } from '../editorContext';
import { usePausedPlayback } from '../usePausedPlayback';
import { StageButton } from './StageButton';

interface Preview {
  design: Design;
  initialPhase: number;
}

export function PreviewButton() {
  const { store, loopPhase } = useEditor();
  const [preview, setPreview] = useState<Preview | null>(null);
  usePausedPlayback(preview !== null);

  const openPreview = () => {
    setPreview({
      design: store.getState().project,
      initialPhase: loopPhase.get(),
    });
  };

  return (
    <>
      <StageButton
        icon="eye-outline"
        label="Preview in place"
        corner="right"
        onPress={openPreview}
      />
      {preview && (
        <PreviewInPlace {...preview} onClose={() => setPreview(null)} />
      )}
    </>
  );
}
