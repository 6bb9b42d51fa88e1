import type { ReactNode } from 'react';
import type { Position } from '../../../../utils/geometry';
import { useEditor } from '../../editorContext';
import { useHandles } from '../../stage/useHandles';
import { ZoomableSurface } from '../../stage/ZoomableSurface';
import { PointHandles } from './PointHandles';
import { findPointTarget, movePointTarget } from './pointTargets';

interface PointOverlayProps {
  /** Called for a double tap on the empty canvas. */
  onAddPoint?: (position: Position) => void;
  /** Drawn beneath the handles. */
  children?: ReactNode;
}

/** Selects and drags the mesh's points. */
export function PointOverlay({ onAddPoint, children }: PointOverlayProps) {
  const { selectPoint } = useEditor();
  const handles = useHandles({
    label: 'Move point',
    findTarget: findPointTarget,
    moveTarget: movePointTarget,
    onSelect: point => selectPoint(point?.id ?? null),
    onDoubleTap: (point, position) =>
      point ? selectPoint(point.id) : onAddPoint?.(position),
  });

  return (
    <ZoomableSurface gesture={handles.gesture}>
      {children}
      <PointHandles handles={handles} />
    </ZoomableSurface>
  );
}
