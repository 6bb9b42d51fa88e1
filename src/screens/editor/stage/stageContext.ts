import { useLayoutEffect, useMemo } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { ASPECT_RATIO_VALUES } from '../../../document/aspectRatio';
import type { Rect, Size } from '../../../utils/geometry';
import { createRequiredContext } from '../../../utils/requiredContext';
import { useEditor, useEditorState } from '../editorContext';
import { createStageMapping, type StageMapping } from './stageMapping';
import {
  FIT_VIEWPORT,
  getArtworkRect,
  getFitRect,
  type Viewport,
} from './viewport';

/** What the stage shares with the active tool's overlay. Lengths are in points. */
interface StageState {
  /** Where the artwork lies when the view is neither zoomed nor panned. */
  fitRect: Rect;
  viewport: SharedValue<Viewport>;
  artworkRect: DerivedValue<Rect>;
  mapping: DerivedValue<StageMapping>;
  /** True while a drag on the stage edits the project. */
  isDragging: SharedValue<boolean>;
}

export const [StageContext, useStage] =
  createRequiredContext<StageState>('StageContext');

export function useCreateStage(size: Size): StageState {
  const { liveProject } = useEditor();
  const aspectRatio = useEditorState(state => state.project.aspectRatio);
  const fitRect = useMemo(
    () => getFitRect(ASPECT_RATIO_VALUES[aspectRatio], size),
    [aspectRatio, size],
  );
  const viewport = useSharedValue(FIT_VIEWPORT);
  const isDragging = useSharedValue(false);
  const artworkRect = useDerivedValue(() =>
    getArtworkRect(viewport.get(), fitRect),
  );
  // Keeps its identity while points or folds are dragged, so `mapping` does too.
  const frame = useDerivedValue(() => liveProject.get().frame);
  const mapping = useDerivedValue(() =>
    createStageMapping(
      { aspectRatio, frame: frame.get() },
      artworkRect.get(),
      size,
    ),
  );

  // A zoomed view hides the canvas's edges, and with them a change of ratio.
  useLayoutEffect(() => viewport.set(FIT_VIEWPORT), [viewport, aspectRatio]);

  return useMemo(
    () => ({ fitRect, viewport, artworkRect, mapping, isDragging }),
    [fitRect, viewport, artworkRect, mapping, isDragging],
  );
}
