import { act, fireEvent, screen } from '@testing-library/react-native';
import { setAreaShape } from '../../src/edits/layerAreas';
import { getAreaGeometry } from '../../src/render/areaGeometry';
import { getFitRect } from '../../src/screens/editor/stage/viewport';
import { createRing } from '../support/folds';
import { closeToPosition } from '../support/positions';
import { createLayers, createProject } from '../support/projects';
import { PHONE_SIZE, renderWorkspace, settle } from './workspaceDriver';

const UNIT_SIZE = { width: 1, height: 1 };
const STAGE_SIZE = { ...PHONE_SIZE, height: PHONE_SIZE.height / 2 };
const CANVAS_WIDTH = getFitRect(1, STAGE_SIZE).width;
const ANGLE_HANDLE_DISTANCE = 72;
const project = createProject({
  aspectRatio: '1:1',
  effects: createLayers([{ type: 'glass' }]),
});
let workspace;

function openArea(shape, overrides = {}) {
  workspace = renderWorkspace(
    setAreaShape({ ...project, ...overrides }, 'layer-0', shape),
  );
  act(() => {
    workspace.editor.selectEffectsPage('area', 'layer-0');
    workspace.editor.selectTool('effects');
  });
  settle();
}

/** Returns the committed area, in fractions of the canvas. */
function readGeometry() {
  const edited = workspace.editor.store.getState().project;
  return getAreaGeometry(edited.effects[0].area, edited, UNIT_SIZE);
}

function dragOnStage(start, ...offsets) {
  const touch = workspace.touchStage(start);
  offsets.forEach(([deltaX, deltaY]) => touch.moveBy(deltaX, deltaY));
  touch.release();
  settle();
}

function nudgeHandle(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  settle();
}

test('a drag that starts on no handle moves the area', () => {
  openArea('circle');
  dragOnStage({ x: 0.1, y: 0.1 }, [0.2 * CANVAS_WIDTH, 0]);
  expect(readGeometry().center).toEqual(closeToPosition(0.7, 0.5));
});

test('a whole drag is one undo step', () => {
  openArea('circle');
  dragOnStage({ x: 0.5, y: 0.5 }, [20, 0], [40, 30], [60, 60]);
  expect(readGeometry().center.y).toBeGreaterThan(0.6);
  act(() => workspace.editor.undo());
  expect(readGeometry().center).toEqual(closeToPosition(0.5, 0.5));
});

test('the centre snaps to that of a ring', () => {
  openArea('half', { folds: [createRing([0.7, 0.3], 0.2)] });
  dragOnStage({ x: 0.5, y: 0.5 }, [0.19 * CANVAS_WIDTH, -0.21 * CANVAS_WIDTH]);
  expect(readGeometry().center).toEqual(closeToPosition(0.7, 0.3));
});

test.each(['band', 'circle'])(
  'the edge of a %s follows its size handle',
  shape => {
    openArea(shape);
    dragOnStage({ x: 0.8, y: 0.5 }, [-0.1 * CANVAS_WIDTH, 0]);
    expect(readGeometry().radius).toBeCloseTo(0.2);
  },
);

test('the angle handle turns the area, and snaps to a right angle', () => {
  openArea('half');
  dragOnStage(
    { x: 0.5, y: 0.5 - ANGLE_HANDLE_DISTANCE / CANVAS_WIDTH },
    [80, 69],
  );
  expect(readGeometry().normal).toEqual(closeToPosition(0, 1));
});

describe.each([
  ['the default frame', {}],
  [
    'a turned and mirrored frame',
    { fit: 'cover', rotation: 70, mirrored: true, scale: 2, offsetX: 0.2 },
  ],
])('under %s, a screen reader', (_, frameChanges) => {
  beforeEach(() =>
    openArea('band', { frame: { ...project.frame, ...frameChanges } }),
  );

  test('moves the area', () => {
    nudgeHandle('Area position', 'ArrowDown');
    expect(readGeometry().center).toEqual(closeToPosition(0.5, 0.54));
  });

  test('turns it clockwise', () => {
    nudgeHandle('Area angle', 'ArrowRight');
    const angle = Math.atan2(0.04 * CANVAS_WIDTH, ANGLE_HANDLE_DISTANCE);
    expect(readGeometry().normal).toEqual(
      closeToPosition(Math.cos(angle), Math.sin(angle)),
    );
  });

  test('widens it', () => {
    nudgeHandle('Area size', 'ArrowRight');
    expect(readGeometry().radius).toBeCloseTo(0.34);
  });
});

test('Animate turns motion on and plays, as one undo step', () => {
  openArea('whole');
  act(() => workspace.editor.selectEffectsPage('settings'));
  fireEvent.press(screen.getByRole('switch', { name: 'Animate' }), {
    nativeEvent: {},
  });
  expect(workspace.editor.store.getState()).toMatchObject({
    isPlaying: true,
    project: { effects: [{ animated: true }], motion: { enabled: true } },
  });

  act(() => workspace.editor.undo());
  expect(workspace.editor.store.getState().project).toEqual(project);
});
