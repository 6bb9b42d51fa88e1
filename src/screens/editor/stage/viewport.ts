import type { WheelInput } from '../../../services/desktopInput';
import {
  fitAspectInside,
  type Position,
  type Rect,
  type Size,
} from '../../../utils/geometry';
import { clamp } from '../../../utils/math';

const MIN_ZOOM = 0.5;
const MAX_ZOOM = 8;
const FIT_TOLERANCE = 0.001;
const WHEEL_ZOOM_RATE = 0.01;
/** One notch of a mouse wheel reports about 100, where a trackpad reports under 10. */
const MAX_WHEEL_ZOOM_DELTA = 25;
/** Room for half of a handle's touch target. */
const HANDLE_MARGIN = 22;
/** Room for half of a handle and for the buttons in the stage's bottom corners. */
const CONTROL_MARGIN = 56;

export type Viewport = {
  /** 1 fits the artwork to the stage. */
  zoom: number;
  /** The artwork position, 0–1, that lies at the centre of the fitted rectangle. */
  centerX: number;
  centerY: number;
};

export const FIT_VIEWPORT: Viewport = { zoom: 1, centerX: 0.5, centerY: 0.5 };

/** Fits the artwork between the stage's corner buttons or above them, whichever is larger. */
export function getFitRect(aspect: number, stageSize: Size): Rect {
  'worklet';
  const fitWithMargins = (sideMargin: number, bottomMargin: number): Rect => {
    const bounds = {
      width: Math.max(1, stageSize.width - 2 * sideMargin),
      height: Math.max(1, stageSize.height - HANDLE_MARGIN - bottomMargin),
    };
    const size = fitAspectInside(aspect, bounds);
    return {
      ...size,
      x: (stageSize.width - size.width) / 2,
      y: HANDLE_MARGIN + (bounds.height - size.height) / 2,
    };
  };
  const between = fitWithMargins(CONTROL_MARGIN, HANDLE_MARGIN);
  const above = fitWithMargins(HANDLE_MARGIN, CONTROL_MARGIN);
  return between.width > above.width ? between : above;
}

/** The part of the stage where a handle is whole and clear of the corner buttons. */
export function getReachableRect({ width, height }: Size): Rect {
  'worklet';
  return {
    x: HANDLE_MARGIN,
    y: HANDLE_MARGIN,
    width: Math.max(1, width - 2 * HANDLE_MARGIN),
    height: Math.max(1, height - HANDLE_MARGIN - CONTROL_MARGIN),
  };
}

export function getArtworkRect(viewport: Viewport, fitRect: Rect): Rect {
  'worklet';
  const width = fitRect.width * viewport.zoom;
  const height = fitRect.height * viewport.zoom;
  return {
    x: fitRect.x + fitRect.width / 2 - viewport.centerX * width,
    y: fitRect.y + fitRect.height / 2 - viewport.centerY * height,
    width,
    height,
  };
}

/** Converts stage points to fractions of the artwork, which may leave 0–1. */
export function toArtworkPosition(
  stagePosition: Position,
  artworkRect: Rect,
): Position {
  'worklet';
  return {
    x: (stagePosition.x - artworkRect.x) / artworkRect.width,
    y: (stagePosition.y - artworkRect.y) / artworkRect.height,
  };
}

function fromArtworkPosition(
  artworkPosition: Position,
  artworkRect: Rect,
): Position {
  'worklet';
  return {
    x: artworkRect.x + artworkPosition.x * artworkRect.width,
    y: artworkRect.y + artworkPosition.y * artworkRect.height,
  };
}

/** Moves the artwork by `delta` stage points, until its edge reaches the stage's centre. */
export function panViewport(
  { zoom, centerX, centerY }: Viewport,
  fitRect: Rect,
  delta: Position,
): Viewport {
  'worklet';
  return {
    zoom,
    centerX: clamp(centerX - delta.x / (fitRect.width * zoom), 0, 1),
    centerY: clamp(centerY - delta.y / (fitRect.height * zoom), 0, 1),
  };
}

/** Multiplies the zoom by `factor`, keeping the artwork under `focalPoint` in place. */
export function zoomViewport(
  viewport: Viewport,
  fitRect: Rect,
  focalPoint: Position,
  factor: number,
): Viewport {
  'worklet';
  const anchor = toArtworkPosition(
    focalPoint,
    getArtworkRect(viewport, fitRect),
  );
  const zoomed = {
    ...viewport,
    zoom: clamp(viewport.zoom * factor, MIN_ZOOM, MAX_ZOOM),
  };
  const movedAnchor = fromArtworkPosition(
    anchor,
    getArtworkRect(zoomed, fitRect),
  );
  return panViewport(zoomed, fitRect, {
    x: focalPoint.x - movedAnchor.x,
    y: focalPoint.y - movedAnchor.y,
  });
}

export function applyWheelInput(
  viewport: Viewport,
  fitRect: Rect,
  { position, delta, isZoom }: WheelInput,
): Viewport {
  if (!isZoom) {
    return panViewport(viewport, fitRect, { x: -delta.x, y: -delta.y });
  }
  const distance = clamp(delta.y, -MAX_WHEEL_ZOOM_DELTA, MAX_WHEEL_ZOOM_DELTA);
  const factor = Math.exp(-distance * WHEEL_ZOOM_RATE);
  return zoomViewport(viewport, fitRect, position, factor);
}

export function isFitViewport({ zoom, centerX, centerY }: Viewport): boolean {
  'worklet';
  return Math.hypot(zoom - 1, centerX - 0.5, centerY - 0.5) < FIT_TOLERANCE;
}
