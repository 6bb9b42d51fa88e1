import { useLayoutEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { addDrawnFold } from '../../../../edits/foldStroke';
import { useAndroidBack } from '../../../../hooks/useAndroidBack';
import { useDragSession } from '../../../../hooks/useDragSession';
import { getDistance, type Position } from '../../../../utils/geometry';
import { getPolylineLength } from '../../../../utils/polyline';
import { useEditor } from '../../editorContext';
import { GuideLines } from '../../stage/GuideLines';
import { useStage } from '../../stage/stageContext';
import {
  toCompositionPosition,
  type StageMapping,
} from '../../stage/stageMapping';
import { ZoomableSurface } from '../../stage/ZoomableSurface';
import { useFoldActions } from './useFoldActions';

// In stage points.
const SAMPLE_SPACING = 3;
const MIN_STROKE_LENGTH = 40;

interface Stroke {
  /** In stage points. */
  positions: Position[];
  mapping: StageMapping;
}

/** Turns a one-finger stroke into a fold. A second finger discards the stroke and zooms. */
export function FoldDrawingOverlay() {
  const { setDrawingFold } = useEditor();
  const { mapping, fitRect } = useStage();
  const { addAndSelectFold } = useFoldActions();
  const stroke = useSharedValue<Stroke | null>(null);
  const polylines = useDerivedValue(() => [stroke.get()?.positions ?? []]);
  useAndroidBack(() => setDrawingFold(false));

  const { interrupt, startDrag, updateDrag, releaseDrag } = useDragSession({
    onCommit: (drawn: Stroke | null) => {
      stroke.set(null);
      if (drawn && getPolylineLength(drawn.positions) >= MIN_STROKE_LENGTH) {
        const positions = drawn.positions.map(position =>
          toCompositionPosition(position, drawn.mapping),
        );
        addAndSelectFold('Draw fold', (project, foldId) =>
          addDrawnFold(project, foldId, positions),
        );
      }
    },
  });
  useLayoutEffect(() => interrupt, [interrupt, fitRect]);

  const pan = usePanGesture({
    minDistance: SAMPLE_SPACING,
    onTouchesDown: ({ numberOfTouches, changedTouches: [touch] }) => {
      if (numberOfTouches === 1 && touch) {
        const positions = [{ x: touch.x, y: touch.y }];
        stroke.set({ positions, mapping: mapping.get() });
        startDrag(stroke.get());
      } else {
        updateDrag(null);
        releaseDrag();
      }
    },
    onUpdate: ({ x, y }) => {
      const drawn = stroke.get();
      const last = drawn?.positions.at(-1);
      if (drawn && last && getDistance(last, { x, y }) >= SAMPLE_SPACING) {
        const longer = { ...drawn, positions: [...drawn.positions, { x, y }] };
        if (updateDrag(longer)) {
          stroke.set(longer);
        }
      }
    },
    onFinalize: releaseDrag,
  });

  return (
    <ZoomableSurface gesture={pan}>
      <GuideLines layers={[{ polylines, lineStyle: 'solid' }]} />
    </ZoomableSurface>
  );
}
