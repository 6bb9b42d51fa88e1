import { useDerivedValue } from 'react-native-reanimated';
import type { Position, Rect } from '../../../utils/geometry';
import { useEditor } from '../editorContext';
import { GuideLines } from '../stage/GuideLines';
import { useStage } from '../stage/stageContext';
import { toStagePosition } from '../stage/stageMapping';

// In stage points.
const CROP_MARK_LENGTH = 18;
const CROP_MARK_GAP = 3;

const THIRDS = [1 / 3, 2 / 3];
const CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

function getVerticalLine(rect: Rect, fraction: number): Position[] {
  'worklet';
  const x = rect.x + fraction * rect.width;
  return [
    { x, y: rect.y },
    { x, y: rect.y + rect.height },
  ];
}

function getHorizontalLine(rect: Rect, fraction: number): Position[] {
  'worklet';
  const y = rect.y + fraction * rect.height;
  return [
    { x: rect.x, y },
    { x: rect.x + rect.width, y },
  ];
}

function getCropMark(rect: Rect, corner: Position): Position[] {
  'worklet';
  const inward = { x: 1 - 2 * corner.x, y: 1 - 2 * corner.y };
  const x = rect.x + corner.x * rect.width - inward.x * CROP_MARK_GAP;
  const y = rect.y + corner.y * rect.height - inward.y * CROP_MARK_GAP;
  return [
    { x: x + inward.x * CROP_MARK_LENGTH, y },
    { x, y },
    { x, y: y + inward.y * CROP_MARK_LENGTH },
  ];
}

/** Crop marks and thirds. A drag adds the composition's outline, and each centre line that it snaps to. */
export function ReframeGuides() {
  const { liveProject } = useEditor();
  const { fitRect, mapping, isDragging } = useStage();

  const cropMarks = useDerivedValue(() =>
    CORNERS.map(corner => getCropMark(fitRect, corner)),
  );
  const thirds = useDerivedValue(() =>
    THIRDS.flatMap(fraction => [
      getVerticalLine(fitRect, fraction),
      getHorizontalLine(fitRect, fraction),
    ]),
  );
  const dragGuides = useDerivedValue(() => {
    if (!isDragging.get()) {
      return [];
    }
    const { offsetX, offsetY } = liveProject.get().frame;
    const outline = CORNERS.map(corner =>
      toStagePosition(corner, mapping.get()),
    );
    return [
      [...outline, ...outline.slice(0, 1)],
      offsetX === 0 ? getVerticalLine(fitRect, 0.5) : [],
      offsetY === 0 ? getHorizontalLine(fitRect, 0.5) : [],
    ];
  });

  return (
    <GuideLines
      layers={[
        { polylines: thirds, lineStyle: 'dotted' },
        { polylines: dragGuides, lineStyle: 'dashed' },
        { polylines: cropMarks, lineStyle: 'solid' },
      ]}
    />
  );
}
